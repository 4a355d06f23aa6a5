import { useTranslation } from 'react-i18next';
import { MissingContentScreen } from '../root/MissingContentScreen';

export function DeletedIdentificationScreen() {
  const { t } = useTranslation('errors', { keyPrefix: 'deletedIdentification' });
  return <MissingContentScreen icon="image-off-outline" title={t('title')} hint={t('hint')} />;
}
