import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { CornerIndex, Point } from '../../../services/images/geometry/types';
import { mapToView, type Viewport } from '../../../services/images/geometry/viewport';
import { darkTheme, sizes } from '../../ui/theme';
import { useMirroredValue } from '../useMirroredValue';
import { createMoveHandlers, useAccessibilityActions } from './useAccessibilityActions';
import type { EditableShape } from './useCanvasGesture';

const CORNER_INDICES = [0, 1, 2, 3] as const;
const KNOB_DIAMETER_PT = 20;

interface Props {
  shape: EditableShape;
  viewport: DerivedValue<Viewport>;
}

/** Draws the corners and serves screen readers. The canvas's gesture does the dragging. */
export function CornerHandles({ shape, viewport }: Props) {
  const { quad } = shape;
  const hasQuad = useDerivedValue(() => quad.get() !== null);
  const isVisible = useMirroredValue(hasQuad, false);
  if (!isVisible) return null;

  return CORNER_INDICES.map((index) => (
    <CornerHandle key={index} shape={shape} viewport={viewport} cornerIndex={index} />
  ));
}

function CornerHandle({ shape, viewport, cornerIndex }: Props & { cornerIndex: CornerIndex }) {
  const { t } = useTranslation('editor');
  const { quad, moveCorner, commitChange } = shape;

  const positionStyle = useAnimatedStyle(() => {
    const corner = quad.get()?.[cornerIndex];
    const { x, y } = mapToView(viewport.get(), corner ?? { x: 0, y: 0 });
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  const moveHandle = (offsetPt: Point) => {
    'worklet';
    const corner = quad.get()?.[cornerIndex];
    if (!corner) return;
    const { scale } = viewport.get();
    moveCorner(cornerIndex, { x: corner.x + offsetPt.x / scale, y: corner.y + offsetPt.y / scale });
    commitChange?.();
  };
  const actionProps = useAccessibilityActions(
    createMoveHandlers((offsetPt) => scheduleOnUI(moveHandle, offsetPt)),
  );

  return (
    <Animated.View
      role="button"
      aria-label={t(`corners.${cornerIndex}`)}
      style={[styles.touchArea, positionStyle]}
      {...actionProps}
    >
      <View style={styles.knob} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    position: 'absolute',
    top: -sizes.touchTarget / 2,
    left: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB_DIAMETER_PT,
    height: KNOB_DIAMETER_PT,
    borderRadius: KNOB_DIAMETER_PT / 2,
    borderWidth: 4,
    borderColor: darkTheme.colors.primary,
    backgroundColor: darkTheme.colors.onSurface,
    boxShadow: `0 1px 4px ${darkTheme.colors.backdrop}`,
  },
});
