import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '../ui/Card';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { radii, spacing, useAppTheme } from '../ui/theme';

const SAMPLE_WIDTHS = ['83%', '71%', '89%', '66%', '78%'] as const;

export function ResultsSkeleton({ statusText }: { statusText: string }) {
  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <View style={styles.status}>
          <Spinner label={statusText} />
          <Text variant="label" aria-live="polite" style={styles.statusText}>
            {statusText}
          </Text>
        </View>
        <Placeholder width="100%" height={56} />
        <Placeholder width="44%" height={22} />
      </Card>
      {SAMPLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Placeholder width="34%" height={16} />
          <Placeholder width={width} height={36} />
          <Divider />
        </View>
      ))}
    </View>
  );
}

function Placeholder(size: { width: DimensionValue; height: number }) {
  const { colors } = useAppTheme();
  return (
    <View style={[size, { borderRadius: radii.badge, backgroundColor: colors.surfaceVariant }]} />
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.screen,
    overflow: 'hidden',
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
  card: { gap: spacing.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statusText: { flex: 1 },
  row: { gap: spacing.md },
});
