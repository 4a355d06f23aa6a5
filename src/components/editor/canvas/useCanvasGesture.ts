import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { findNearestCorner } from '../../../services/images/geometry/quad';
import type { CornerIndex, Point, Quad } from '../../../services/images/geometry/types';
import { mapToImage } from '../../../services/images/geometry/viewport';
import type { ViewportControls } from './useViewport';

/** Encloses the 44-point square around a handle. */
const HANDLE_REACH_PT = 32;
const DRAG_THRESHOLD_PT = 4;

/** A quad that the user edits on the canvas. The functions are worklets that take image pixels. */
export interface EditableShape {
  /** Distinguishes the gestures' test ids, since both editor screens can be mounted at once. */
  name: 'corners' | 'selection';
  quad: DerivedValue<Quad | null>;
  moveCorner: (cornerIndex: CornerIndex, target: Point) => void;
  /** Handles a one-finger drag that starts away from the corners. Without it such a drag pans. */
  dragShape?: (start: Point, end: Point) => void;
  commitChange?: () => void;
  revertChange?: () => void;
}

type Drag =
  | { target: 'corner'; start: Point; cornerIndex: CornerIndex; cornerStart: Point }
  | { target: 'shape'; start: Point }
  | { target: 'view' };

/** One finger edits `shape`; two fingers zoom and pan. Every callback runs on the UI thread. */
export function useCanvasGesture(viewportControls: ViewportControls, shape: EditableShape) {
  const { viewport, zoomView, panView } = viewportControls;
  const { name, quad, moveCorner, dragShape, commitChange, revertChange } = shape;
  const drag = useSharedValue<Drag>({ target: 'view' });

  // One hit test serves all four handles, whose touch areas overlap on a thin selection.
  const findDrag = (start: Point): Drag => {
    'worklet';
    const corners = quad.get();
    const reachPx = HANDLE_REACH_PT / viewport.get().scale;
    const cornerIndex = corners && findNearestCorner(corners, start, reachPx);
    if (corners && cornerIndex !== null) {
      return { target: 'corner', start, cornerIndex, cornerStart: corners[cornerIndex] };
    }
    return dragShape ? { target: 'shape', start } : { target: 'view' };
  };

  // Two fingers never land at once, so what the first one did alone is undone.
  const cancelEdit = () => {
    'worklet';
    revertChange?.();
    drag.set({ target: 'view' });
  };

  const pan = Gesture.Pan()
    .withTestId(`${name}-pan`)
    .minDistance(DRAG_THRESHOLD_PT)
    .averageTouches(true)
    .onBegin((event) => drag.set(findDrag(mapToImage(viewport.get(), event))))
    .onChange((event) => {
      if (event.numberOfPointers > 1) cancelEdit();
      const current = drag.get();
      const point = mapToImage(viewport.get(), event);
      if (current.target === 'corner') {
        moveCorner(current.cornerIndex, {
          x: current.cornerStart.x + point.x - current.start.x,
          y: current.cornerStart.y + point.y - current.start.y,
        });
      } else if (current.target === 'shape') dragShape?.(current.start, point);
      else panView({ x: event.changeX, y: event.changeY });
    })
    .onFinalize(() => {
      drag.set({ target: 'view' });
      commitChange?.();
    });

  const pinch = Gesture.Pinch()
    .withTestId(`${name}-pinch`)
    .onStart(cancelEdit)
    .onChange((event) => zoomView(event.scaleChange, { x: event.focalX, y: event.focalY }));

  const draggedCorner = useDerivedValue(() => {
    const current = drag.get();
    return current.target === 'corner' ? (quad.get()?.[current.cornerIndex] ?? null) : null;
  });

  return { gesture: Gesture.Simultaneous(pan, pinch), draggedCorner };
}
