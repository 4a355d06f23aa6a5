import { useTranslation } from 'react-i18next';
import { useIsIdentifying } from '../../services/identifications/hooks';
import type { Identification } from '../../services/identifications/identification';
import { isPending } from '../../services/identifications/progress';
import { formatScore } from '../../services/search/fontMatch';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

export function HistoryRowStatus({ identification }: { identification: Identification }) {
  const { progress, match, chosenFont } = identification;
  const { t } = useTranslation(['history', 'results']);
  const isIdentifying = useIsIdentifying(identification);

  if (isIdentifying) return <Spinner label={t('identifying')} />;
  if (isPending(progress)) return <Icon name="cloud-off-outline" color="onSurfaceVariant" />;
  if (chosenFont) return <Badge tone="success" label={t('results:chosen')} />;
  if (!match?.topMatch) return null;
  return (
    <Text variant="captionStrong" hasTabularFigures maxFontSizeMultiplier={1.5}>
      {formatScore(match.topMatch.score)}
    </Text>
  );
}
