import { Canvas, Fill, Group, Line, LinearGradient, Points } from '@shopify/react-native-skia';
import { useWindowDimensions } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { MAX_FINE_ROTATION_DEG } from '../../../services/images/geometry/fineRotation';
import type { Point } from '../../../services/images/geometry/types';
import { darkTheme } from '../../ui/theme';

export const POINTS_PER_DEGREE = 8;

const HEIGHT_PT = 36;

/** Returns the two ends of a tick of `lengthPt` at each multiple of `stepDeg`. */
function listTickEnds(stepDeg: number, lengthPt: number): Point[] {
  const tickCount = (2 * MAX_FINE_ROTATION_DEG) / stepDeg + 1;
  return Array.from({ length: tickCount }).flatMap((_, index) => {
    const x = (index * stepDeg - MAX_FINE_ROTATION_DEG) * POINTS_PER_DEGREE;
    return [-lengthPt, lengthPt].map((offset) => ({ x, y: (HEIGHT_PT + offset) / 2 }));
  });
}

const MINOR_TICK_ENDS = listTickEnds(1, 8);
const MAJOR_TICK_ENDS = listTickEnds(5, 18);
const LIMIT_AND_ZERO_TICK_ENDS = listTickEnds(MAX_FINE_ROTATION_DEG, 24);

/** A scale that slides under a fixed needle and fades out toward the screen's edges. */
export function RulerTicks({ angleDeg }: { angleDeg: SharedValue<number> }) {
  const { width } = useWindowDimensions();
  const { background, onSurface, onSurfaceVariant, primary } = darkTheme.colors;
  const clearBackground = `${background}00`;
  const centerX = width / 2;
  const transform = useDerivedValue(() => [
    { translateX: centerX - angleDeg.get() * POINTS_PER_DEGREE },
  ]);

  return (
    <Canvas style={{ width, height: HEIGHT_PT }}>
      <Group transform={transform} style="stroke" strokeWidth={1.5} strokeCap="round">
        <Points points={MINOR_TICK_ENDS} mode="lines" color={onSurfaceVariant} />
        <Points points={MAJOR_TICK_ENDS} mode="lines" color={onSurfaceVariant} />
        <Points points={LIMIT_AND_ZERO_TICK_ENDS} mode="lines" color={onSurface} />
      </Group>
      <Fill>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: width, y: 0 }}
          colors={[background, clearBackground, clearBackground, background]}
        />
      </Fill>
      <Line
        p1={{ x: centerX, y: 2 }}
        p2={{ x: centerX, y: HEIGHT_PT - 2 }}
        color={primary}
        strokeWidth={3}
        strokeCap="round"
      />
    </Canvas>
  );
}
