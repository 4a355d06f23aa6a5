import type { FontMatch } from '../search/fontMatch';

// Smaller deviations are within the fit's error, and read as unmodified text.
const MIN_TRACKING = 8;
const MIN_WIDTH_CHANGE_PERCENT = 2;
const MIN_SLANT_DEG = 1;
const TRACKING_STEP = 5;

/** The settings that reproduce the photographed text in a design program. */
export interface Lettering {
  /** Letter spacing in thousandths of an em. */
  tracking: number;
  /** Null after perspective correction, which changes the aspect ratio by an unknown factor. */
  widthPercent: number | null;
  /** Positive values lean to the right. */
  slantDeg: number;
}

export function describeLettering(
  { letterSpacingEm, widthScale, slantDeg }: NonNullable<FontMatch['fitParameters']>,
  isPerspectiveCorrected: boolean,
): Lettering {
  const widthChangePercent = roundDeviation((widthScale - 1) * 100, MIN_WIDTH_CHANGE_PERCENT, 1);
  return {
    tracking: roundDeviation(letterSpacingEm * 1000, MIN_TRACKING, TRACKING_STEP),
    widthPercent: isPerspectiveCorrected ? null : 100 + widthChangePercent,
    slantDeg: roundDeviation(slantDeg, MIN_SLANT_DEG, 1),
  };
}

function roundDeviation(deviation: number, minMagnitude: number, step: number): number {
  return Math.abs(deviation) < minMagnitude ? 0 : Math.round(deviation / step) * step;
}
