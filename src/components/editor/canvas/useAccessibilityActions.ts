import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import type { editor } from '../../../services/i18n/en/editor';
import type { Point } from '../../../services/images/geometry/types';

const MOVE_STEP_PT = 10;

type ActionName = keyof typeof editor.action;

export type ActionHandlers = Partial<Record<ActionName, () => void>>;

export function createMoveHandlers(moveBy: (offsetPt: Point) => void): ActionHandlers {
  return {
    moveLeft: () => moveBy({ x: -MOVE_STEP_PT, y: 0 }),
    moveRight: () => moveBy({ x: MOVE_STEP_PT, y: 0 }),
    moveUp: () => moveBy({ x: 0, y: -MOVE_STEP_PT }),
    moveDown: () => moveBy({ x: 0, y: MOVE_STEP_PT }),
  };
}

/** Returns the props that offer `handlers` to screen readers in place of gestures. */
export function useAccessibilityActions(handlers: ActionHandlers) {
  const { t } = useTranslation('editor');
  const actionNames = Object.keys(handlers) as ActionName[];
  return {
    accessible: true,
    accessibilityActions: actionNames.map((name) => ({ name, label: t(`action.${name}`) })),
    onAccessibilityAction: (event) => handlers[event.nativeEvent.actionName as ActionName]?.(),
  } satisfies ViewProps;
}
