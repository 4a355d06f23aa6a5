import { StyleSheet, type TextProps } from 'react-native';
import { Text } from './Text';
import { spacing } from './theme';

export function SectionLabel({ style, ...textProps }: TextProps) {
  return (
    <Text
      variant="captionStrong"
      color="onSurfaceVariant"
      role="heading"
      style={[styles.label, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.screen, paddingBottom: spacing.sm },
});
