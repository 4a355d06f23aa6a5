import type { SkRect } from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Rectangle } from '../../../services/images/geometry/types';
import { mapToView, type Viewport } from '../../../services/images/geometry/viewport';

const EMPTY_RECTANGLE = { x: 0, y: 0, w: 0, h: 0 };

/** Follows an image rectangle in view points. Null gives an empty rectangle. */
export function useViewRect(
  rectangle: Pick<DerivedValue<Rectangle | null>, 'get'>,
  viewport: DerivedValue<Viewport>,
): DerivedValue<SkRect> {
  return useDerivedValue<SkRect>(() => {
    const current = rectangle.get() ?? EMPTY_RECTANGLE;
    const { x, y } = mapToView(viewport.get(), current);
    const { scale } = viewport.get();
    return { x, y, width: current.w * scale, height: current.h * scale };
  });
}
