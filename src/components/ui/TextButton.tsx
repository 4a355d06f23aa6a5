import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { spacing, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  color?: ColorName;
}

export function TextButton({ label, color = 'primary', style, ...touchableProps }: Props) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <Text variant="label" color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.md },
});
