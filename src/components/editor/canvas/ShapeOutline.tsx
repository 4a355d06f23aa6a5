import { Points } from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Quad } from '../../../services/images/geometry/types';
import { mapToView, type Viewport } from '../../../services/images/geometry/viewport';
import { darkTheme } from '../../ui/theme';

interface Props {
  quad: DerivedValue<Quad | null>;
  viewport: DerivedValue<Viewport>;
}

export function ShapeOutline({ quad, viewport }: Props) {
  const points = useDerivedValue(() => {
    const corners = quad.get();
    const closedPath = corners ? [...corners, corners[0]] : [];
    return closedPath.map((corner) => mapToView(viewport.get(), corner));
  });
  return (
    <Points
      points={points}
      mode="polygon"
      style="stroke"
      strokeWidth={2}
      color={darkTheme.colors.primary}
    />
  );
}
