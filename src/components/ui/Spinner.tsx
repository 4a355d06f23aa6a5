import { ActivityIndicator } from 'react-native';
import { useAppTheme } from './theme';

export function Spinner({ label }: { label: string }) {
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator accessible role="progressbar" aria-label={label} color={colors.primary} />
  );
}
