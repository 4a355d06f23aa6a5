import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { spacing } from './theme';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A secondary action inside a screen's content, flush with the screen margin. */
export function InlineButton({ icon, label, onPress }: Props) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={16} color="primary" />
      <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={1.75}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
