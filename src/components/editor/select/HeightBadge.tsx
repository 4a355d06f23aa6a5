import type { SkRect } from '@shopify/react-native-skia';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { clampValue } from '../../../services/images/geometry/rectangle';
import { getSelectionWarning } from '../../../services/images/geometry/selection';
import type { Rectangle, Size } from '../../../services/images/geometry/types';
import { Badge } from '../../ui/Badge';
import { useMirroredValue } from '../useMirroredValue';

/** Holds the longest label at the largest text size. */
const FRAME_SIZE = { width: 168, height: 40 };
const GAP_PT = 12;

interface Props {
  selection: DerivedValue<Rectangle | null>;
  selectionRect: DerivedValue<SkRect>;
  viewSize: DerivedValue<Size>;
}

/** Follows the selection's bottom edge without leaving the canvas. */
export function HeightBadge({ selection, selectionRect, viewSize }: Props) {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = selectionRect.get();
    const maxLeft = viewSize.get().width - FRAME_SIZE.width;
    const maxTop = viewSize.get().height - FRAME_SIZE.height;
    return {
      transform: [
        { translateX: clampValue(x + (width - FRAME_SIZE.width) / 2, 0, maxLeft) },
        { translateY: clampValue(y + height + GAP_PT, 0, maxTop) },
      ],
    };
  });
  return (
    <Animated.View aria-live="polite" style={[styles.frame, positionStyle]}>
      <HeightLabel selection={selection} />
    </Animated.View>
  );
}

function HeightLabel({ selection }: Pick<Props, 'selection'>) {
  const { t } = useTranslation('editor');
  const rectangle = useMirroredValue(selection, null);
  if (!rectangle) return null;

  const label = t('select.height', { heightPx: rectangle.h });
  return getSelectionWarning(rectangle) ? (
    <Badge label={label} tone="warning" icon="alert-outline" />
  ) : (
    <Badge label={label} tone="success" icon="check" />
  );
}

const styles = StyleSheet.create({
  frame: {
    ...FRAME_SIZE,
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
