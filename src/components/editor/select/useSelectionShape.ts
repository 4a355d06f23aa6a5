import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../services/context';
import { getCorners } from '../../../services/images/geometry/rectangle';
import { dragSelection, resizeSelection } from '../../../services/images/geometry/selection';
import type { Rectangle, Size } from '../../../services/images/geometry/types';
import type { EditableShape } from '../canvas/useCanvasGesture';

/** The selection lives on the UI thread during a drag, and reaches the editor's store after it. */
export function useSelectionShape(imageSize: Size) {
  const { store, setSelection } = useServices().editor;
  const selection = useSharedValue(store.getState().selection);
  const committedSelection = useSharedValue(store.getState().selection);

  const commitSelection = (rectangle: Rectangle | null) => {
    'worklet';
    selection.set(rectangle);
    committedSelection.set(rectangle);
    scheduleOnRN(setSelection, rectangle);
  };

  const shape: EditableShape = {
    name: 'selection',
    quad: useDerivedValue(() => {
      const rectangle = selection.get();
      return rectangle && getCorners(rectangle);
    }),
    moveCorner: (cornerIndex, target) => {
      'worklet';
      const rectangle = committedSelection.get();
      selection.set(rectangle && resizeSelection(rectangle, cornerIndex, target, imageSize));
    },
    dragShape: (start, end) => {
      'worklet';
      selection.set(dragSelection(committedSelection.get(), start, end, imageSize));
    },
    commitChange: () => {
      'worklet';
      commitSelection(selection.get());
    },
    revertChange: () => {
      'worklet';
      selection.set(committedSelection.get());
    },
  };

  return { selection, shape, commitSelection };
}
