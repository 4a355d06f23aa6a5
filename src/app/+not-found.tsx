import { useTranslation } from 'react-i18next';
import { MissingContentScreen } from '../components/root/MissingContentScreen';

export default function NotFoundScreen() {
  const { t } = useTranslation('errors', { keyPrefix: 'notFound' });
  return <MissingContentScreen icon="link-off" title={t('title')} hint={t('hint')} />;
}
