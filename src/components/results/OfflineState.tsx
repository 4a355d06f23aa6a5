import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Identification } from '../../services/identifications/identification';
import { Button } from '../ui/Button';
import { ScreenFooter } from '../ui/ScreenFooter';
import { StateMessage } from '../ui/StateMessage';
import { EarlierResultsLink } from './EarlierResultsLink';

export function OfflineState({ identification }: { identification: Identification }) {
  const { t } = useTranslation(['results', 'common']);
  const router = useRouter();
  return (
    <>
      <StateMessage icon="cloud-off-outline" title={t('offline.title')} hint={t('offline.hint')}>
        <EarlierResultsLink identification={identification} />
      </StateMessage>
      <ScreenFooter>
        <Button
          variant="secondary"
          label={t('common:done')}
          onPress={() => router.dismissTo('/')}
        />
      </ScreenFooter>
    </>
  );
}
