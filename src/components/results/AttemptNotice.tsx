import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsConnected } from '../../services/connectivity';
import { useServices } from '../../services/context';
import type { Identification } from '../../services/identifications/identification';
import { isPending } from '../../services/identifications/progress';
import { useDescribeError } from '../identifications/useDescribeError';
import { Notice } from '../ui/Notice';
import { spacing } from '../ui/theme';

/** Explains why the earlier results are still shown after the user asked for a new match. */
export function AttemptNotice({ identification }: { identification: Identification }) {
  const { id, progress } = identification;
  const { t } = useTranslation(['results', 'common']);
  const { identifications } = useServices();
  const describeError = useDescribeError();
  const isConnected = useIsConnected();

  if (isPending(progress) && !isConnected) {
    return <Notice icon="cloud-off-outline" message={t('offline.title')} style={styles.notice} />;
  }
  if (progress.status !== 'failed') return null;

  const { icon, title, codeLabel } = describeError(progress.errorCode);
  return (
    <Notice
      icon={icon}
      message={t('failedAgain', { reason: codeLabel ? `${title} (${codeLabel})` : title })}
      action={{ label: t('common:retry'), onPress: () => identifications.matchAgain(id) }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.screen },
});
