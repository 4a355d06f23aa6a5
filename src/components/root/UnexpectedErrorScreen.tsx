import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { StateMessage } from '../ui/StateMessage';

export function UnexpectedErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation('errors', { keyPrefix: 'unexpected' });
  return (
    <Screen>
      <StateMessage icon="alert-circle-outline" title={t('title')} hint={t('hint')} />
      <ScreenFooter>
        <Button icon="refresh" label={t('action')} onPress={() => onRetry()} />
      </ScreenFooter>
    </Screen>
  );
}
