import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useAppTheme, type ColorName } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFontAssets = MaterialCommunityIcons.font;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph; the control that contains it carries the accessible label. */
export function Icon({ name, size = 22, color = 'onSurface' }: Props) {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
