'worklet';

import { clampValue } from './rectangle';

export const MAX_FINE_ROTATION_DEG = 45;

const SNAP_RANGE_DEG = 0.5;

/** Limits `angleDeg` to the ruler's range, in tenths of a degree, and snaps it to 0° when near. */
export function snapFineRotation(angleDeg: number): number {
  if (Math.abs(angleDeg) < SNAP_RANGE_DEG) return 0;
  return clampValue(Math.round(angleDeg * 10) / 10, -MAX_FINE_ROTATION_DEG, MAX_FINE_ROTATION_DEG);
}
