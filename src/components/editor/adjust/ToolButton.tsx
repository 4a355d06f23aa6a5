import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { darkTheme, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  icon: IconName;
  label: string;
  /** Makes the button a switch. */
  isOn?: boolean;
  onPress: () => void;
}

export function ToolButton({ icon, label, isOn, onPress }: Props) {
  const color = isOn ? 'primary' : 'onSurface';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.button, isOn && styles.activeButton]}
    >
      <Icon name={icon} size={24} color={color} />
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
  },
  activeButton: { backgroundColor: darkTheme.colors.surfaceVariant },
});
