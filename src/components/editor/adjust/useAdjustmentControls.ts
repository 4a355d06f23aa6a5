import { useState } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import {
  createDefaultCorners,
  getRotatedOutline,
  hasPerspectiveCorrection,
  roundToRightAngle,
  type Adjustment,
} from '../../../services/images/geometry/correction';
import { moveQuadCorner, turnQuad } from '../../../services/images/geometry/quad';
import {
  clampPoint,
  createRectangle,
  getBoundingBox,
  getCenter,
} from '../../../services/images/geometry/rectangle';
import type { CornerIndex, Point, Size } from '../../../services/images/geometry/types';

/** The shortest side between two corners, as a share of the photo's shorter side. */
const MIN_SIDE_RATIO = 0.01;

/** The rotation and the corners while they are edited, as UI-thread values. */
export function useAdjustmentControls(photoSize: Size, initial: Adjustment) {
  const initialTurnDeg = roundToRightAngle(initial.rotationDeg);
  const turnDeg = useSharedValue(initialTurnDeg);
  const fineRotationDeg = useSharedValue(initial.rotationDeg - initialTurnDeg);
  const corners = useSharedValue(initial.corners);
  const [isPerspectiveOn, setIsPerspectiveOn] = useState(hasPerspectiveCorrection(initial.corners));

  const adjustment = useDerivedValue<Adjustment>(() => ({
    rotationDeg: turnDeg.get() + fineRotationDeg.get(),
    corners: isPerspectiveOn ? corners.get() : createDefaultCorners(photoSize, turnDeg.get()),
  }));

  const minSidePx = MIN_SIDE_RATIO * Math.min(photoSize.width, photoSize.height);
  const moveCorner = (cornerIndex: CornerIndex, target: Point) => {
    'worklet';
    const bounds = getBoundingBox(getRotatedOutline(photoSize, adjustment.get().rotationDeg));
    corners.set(moveQuadCorner(corners.get(), cornerIndex, clampPoint(target, bounds), minSidePx));
  };

  function turnPhoto(angleDeg: 90 | -90): void {
    turnDeg.set((turnDeg.get() + angleDeg + 360) % 360);
    corners.set(turnQuad(corners.get(), angleDeg, getCenter(createRectangle(photoSize))));
  }

  function resetAdjustment(): void {
    turnDeg.set(0);
    fineRotationDeg.set(0);
    corners.set(createDefaultCorners(photoSize, 0));
    setIsPerspectiveOn(false);
  }

  return {
    adjustment,
    turnDeg,
    fineRotationDeg,
    isPerspectiveOn,
    setIsPerspectiveOn,
    moveCorner,
    turnPhoto,
    resetAdjustment,
  };
}

export type AdjustmentControls = ReturnType<typeof useAdjustmentControls>;
