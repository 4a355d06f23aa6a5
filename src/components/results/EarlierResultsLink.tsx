import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useIdentification } from '../../services/identifications/hooks';
import type { Identification } from '../../services/identifications/identification';
import { getResultsHref } from '../identifications/routes';
import { TextButton } from '../ui/TextButton';

/** Leads from a changed selection that has no results to those of the previous selection. */
export function EarlierResultsLink({ identification }: { identification: Identification }) {
  const { t } = useTranslation('results');
  const router = useRouter();
  const replaced = useIdentification(identification.replacesId);
  if (!replaced) return null;
  return (
    <TextButton
      label={t('earlierResults')}
      onPress={() => router.replace(getResultsHref(replaced.id))}
    />
  );
}
