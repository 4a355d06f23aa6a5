import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsConnected } from '../../services/connectivity';
import { hasErrorCode } from '../../services/search/FontSearchError';
import { Icon } from '../ui/Icon';
import { InlineButton } from '../ui/InlineButton';
import { Row } from '../ui/Row';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { sizes } from '../ui/theme';

interface Props {
  /** Null while the overlay loads. */
  error: Error | null;
  onRetry: () => void;
}

function getStatus(error: Error | null, isConnected: boolean) {
  if (!error) return 'loading';
  if (!isConnected) return 'offline';
  return hasErrorCode(error, 'text_not_fitted') ? 'notFitted' : 'failed';
}

/** Takes the slider's place while there is no overlay. */
export function OverlayStatus({ error, onRetry }: Props) {
  const { t } = useTranslation(['fontDetail', 'common']);
  const status = getStatus(error, useIsConnected());
  const message = t(`compare.${status}`);
  const icon = status === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline';

  return (
    <Row style={styles.row}>
      {error ? (
        <Icon name={icon} size={20} color="onSurfaceVariant" />
      ) : (
        <Spinner label={message} />
      )}
      <Text variant="caption" color="onSurfaceVariant" aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {status === 'failed' && (
        <InlineButton icon="refresh" label={t('common:retry')} onPress={onRetry} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  message: { flex: 1 },
});
