import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radii, sizes, spacing, useAppTheme, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'onSurface', background: 'surfaceVariant' },
  success: { foreground: 'success', background: 'successContainer' },
  destructive: { foreground: 'onPrimary', background: 'error' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useAppTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <Text variant="label" color={foreground} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
