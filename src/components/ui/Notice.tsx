import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radii, sizes, spacing, tones, useAppTheme, type Tone } from './theme';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Notice({ icon, message, tone = 'warning', action, style }: Props) {
  const { colors } = useAppTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <Text variant="caption" role="alert" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="captionStrong" color={foreground} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '45%', alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});
