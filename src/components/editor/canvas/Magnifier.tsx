import { Circle, Group, Path, rect, rrect, type SkPicture } from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Matrix } from '../../../services/images/geometry/matrix';
import type { Point } from '../../../services/images/geometry/types';
import { createViewport, mapToView } from '../../../services/images/geometry/viewport';
import { darkTheme, spacing } from '../../ui/theme';
import { PhotoLayer } from './PhotoLayer';
import type { ViewportControls } from './useViewport';

const RADIUS_PT = 52;
const INSET_PT = RADIUS_PT + spacing.md;
const MAGNIFICATION = 3;
const ORIGIN = { x: 0, y: 0 };
const CROSSHAIR_PATH = 'M-12 0H-3M3 0H12M0-12V-3M0 3V12';

interface Props {
  picture: SkPicture;
  photoMatrix: DerivedValue<Matrix>;
  viewportControls: ViewportControls;
  /** Null hides the magnifier. */
  target: DerivedValue<Point | null>;
}

/** Enlarges the image under a dragged handle, on the side of the canvas opposite the finger. */
export function Magnifier({ picture, photoMatrix, viewportControls, target }: Props) {
  const { viewport, viewSize } = viewportControls;
  const { background, onSurface } = darkTheme.colors;
  const lens = rrect(
    rect(-RADIUS_PT, -RADIUS_PT, 2 * RADIUS_PT, 2 * RADIUS_PT),
    RADIUS_PT,
    RADIUS_PT,
  );

  const transform = useDerivedValue(() => {
    const point = target.get();
    const { width } = viewSize.get();
    const isFingerOnLeft = mapToView(viewport.get(), point ?? ORIGIN).x < width / 2;
    return [
      { translateX: isFingerOnLeft ? width - INSET_PT : INSET_PT },
      { translateY: point ? INSET_PT : -INSET_PT },
    ];
  });
  const lensViewport = useDerivedValue(() =>
    createViewport(viewport.get().scale * MAGNIFICATION, target.get() ?? ORIGIN, ORIGIN),
  );

  return (
    <Group transform={transform}>
      <Circle c={ORIGIN} r={RADIUS_PT + 2} color={background} />
      <Group clip={lens}>
        <PhotoLayer picture={picture} photoMatrix={photoMatrix} viewport={lensViewport} />
      </Group>
      <Circle c={ORIGIN} r={RADIUS_PT} color={onSurface} style="stroke" strokeWidth={3} />
      <Path
        path={CROSSHAIR_PATH}
        color={background}
        style="stroke"
        strokeWidth={3.5}
        strokeCap="round"
      />
      <Path
        path={CROSSHAIR_PATH}
        color={onSurface}
        style="stroke"
        strokeWidth={1.5}
        strokeCap="round"
      />
    </Group>
  );
}
