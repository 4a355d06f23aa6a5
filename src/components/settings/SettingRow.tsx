import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface Props {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function SettingRow({ icon, label, value, isDestructive, isBusy, onPress }: Props) {
  const color = isDestructive ? 'error' : 'onSurface';
  return (
    <Touchable
      aria-label={value ? `${label}: ${value}` : label}
      disabled={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} color={color} />
      <Row style={styles.text}>
        <Text variant={isDestructive ? 'label' : 'body'} color={color}>
          {label}
        </Text>
        {value && (
          <Text color="onSurfaceVariant" numberOfLines={1}>
            {value}
          </Text>
        )}
      </Row>
      {value && <Icon name="chevron-right" size={20} color="onSurfaceVariant" />}
      {isBusy && <Spinner label={label} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  text: { flex: 1, rowGap: 0, marginLeft: spacing.sm },
});
