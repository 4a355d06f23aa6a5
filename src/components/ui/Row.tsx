import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from './theme';

/** Spreads its children over one line, and wraps them when large text needs more room. */
export function Row({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
