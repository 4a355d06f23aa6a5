import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../ui/Row';
import { sizes, spacing, useAppTheme } from '../ui/theme';

export function TableRow({ children }: PropsWithChildren) {
  const { colors } = useAppTheme();
  return <Row style={[styles.row, { borderColor: colors.outlineVariant }]}>{children}</Row>;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
