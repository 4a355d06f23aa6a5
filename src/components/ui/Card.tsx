import { StyleSheet, View, type ViewProps } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { radii, spacing, useAppTheme } from './theme';

/** `style` applies to the padded content. */
export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useAppTheme();
  return (
    <PaperCard mode="outlined" style={[styles.card, { borderColor: colors.outlineVariant }]}>
      <View style={[styles.content, style]} {...viewProps} />
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  content: { padding: spacing.lg },
});
