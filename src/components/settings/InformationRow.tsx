import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';

export function InformationRow({ title, text }: { title: string; text: string }) {
  return (
    <View style={styles.row}>
      <Text variant="label">{title}</Text>
      <Text variant="caption" color="onSurfaceVariant">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
});
