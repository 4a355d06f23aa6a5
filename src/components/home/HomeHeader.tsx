import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { sizes, spacing } from '../ui/theme';

export function HomeHeader() {
  const { t } = useTranslation('home');
  const router = useRouter();
  return (
    <Row style={styles.header}>
      <Text variant="heading" role="heading" style={styles.appName}>
        {t('appName')}
      </Text>
      <IconButton icon="history" label={t('history')} onPress={() => router.navigate('/history')} />
      <IconButton
        icon="cog-outline"
        label={t('settings')}
        onPress={() => router.navigate('/settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  appName: { flex: 1 },
});
