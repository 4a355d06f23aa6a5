import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { darkTheme, radii, spacing } from '../../ui/theme';

/** An instruction that stays legible over any photo. */
export function CanvasHint({ text }: { text: string }) {
  return (
    <View style={styles.hint}>
      <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: darkTheme.colors.backdrop,
  },
  text: { textAlign: 'center' },
});
