import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typography, useAppTheme, type ColorName } from './theme';

// Large type grows less than body text, as in the system's own type scale.
const MAX_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  title: 1.3,
  heading: 1.5,
};

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  hasTabularFigures?: boolean;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  hasTabularFigures = false,
  style,
  ...textProps
}: Props) {
  const { colors } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color] },
        hasTabularFigures && styles.tabularFigures,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabularFigures: { fontVariant: ['tabular-nums'] },
});
