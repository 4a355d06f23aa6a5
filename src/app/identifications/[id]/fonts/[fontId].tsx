import { useLocalSearchParams } from 'expo-router';
import { MissingFontScreen } from '../../../../components/fontDetail/MissingFontScreen';
import { StoredFontDetail } from '../../../../components/fontDetail/StoredFontDetail';
import { DeletedIdentificationScreen } from '../../../../components/identifications/DeletedIdentificationScreen';
import { useIdentification } from '../../../../services/identifications/hooks';
import { hasResults } from '../../../../services/identifications/identification';

export default function FontDetailScreen() {
  const { id, fontId } = useLocalSearchParams<{ id: string; fontId: string }>();
  const identification = useIdentification(id);

  if (!identification) return <DeletedIdentificationScreen />;
  if (!hasResults(identification)) return <MissingFontScreen identificationId={id} />;
  return <StoredFontDetail identification={identification} fontId={fontId} />;
}
