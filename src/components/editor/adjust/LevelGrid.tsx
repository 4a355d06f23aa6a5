import { Points } from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Point, Size } from '../../../services/images/geometry/types';
import { darkTheme } from '../../ui/theme';

const CELL_SIZE_PT = 40;

interface Props {
  viewSize: DerivedValue<Size>;
  isVisible: DerivedValue<boolean>;
}

/** Lines against which to judge whether the text is level. Mid gray shows on light and dark. */
export function LevelGrid({ viewSize, isVisible }: Props) {
  const lineEnds = useDerivedValue(() => {
    const points: Point[] = [];
    if (!isVisible.get()) return points;
    const { width, height } = viewSize.get();
    for (let x = (width / 2) % CELL_SIZE_PT; x < width; x += CELL_SIZE_PT) {
      points.push({ x, y: 0 }, { x, y: height });
    }
    for (let y = (height / 2) % CELL_SIZE_PT; y < height; y += CELL_SIZE_PT) {
      points.push({ x: 0, y }, { x: width, y });
    }
    return points;
  });
  return (
    <Points
      points={lineEnds}
      mode="lines"
      style="stroke"
      strokeWidth={0.5}
      blendMode="srcATop"
      color={darkTheme.colors.onSurfaceVariant}
    />
  );
}
