import { useTranslation } from 'react-i18next';
import { getResultsHref } from '../identifications/routes';
import { MissingContentScreen } from '../root/MissingContentScreen';

export function MissingFontScreen({ identificationId }: { identificationId: string }) {
  const { t } = useTranslation('fontDetail', { keyPrefix: 'missing' });
  return (
    <MissingContentScreen
      icon="text-search"
      title={t('title')}
      hint={t('hint')}
      destination={{ label: t('action'), href: getResultsHref(identificationId) }}
    />
  );
}
