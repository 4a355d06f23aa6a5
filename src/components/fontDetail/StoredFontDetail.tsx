import { useResults } from '../../services/identifications/hooks';
import type { MatchedIdentification } from '../../services/identifications/identification';
import { Screen } from '../ui/Screen';
import { FontDetail } from './FontDetail';
import { MissingFontScreen } from './MissingFontScreen';

interface Props {
  identification: MatchedIdentification;
  fontId: string;
}

export function StoredFontDetail({ identification, fontId }: Props) {
  const { data: results = [], isPending } = useResults(identification.match);
  if (isPending) return <Screen />;

  const rank = results.findIndex((result) => result.fontId === fontId);
  const font = results[rank];
  if (!font) return <MissingFontScreen identificationId={identification.id} />;
  return <FontDetail identification={identification} font={font} rank={rank} />;
}
