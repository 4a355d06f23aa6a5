import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from './theme';

/** Holds a screen's main actions at its bottom edge. */
export function ScreenFooter({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.footer, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
