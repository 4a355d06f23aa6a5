import type { FontMatch } from '../search/fontMatch';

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

/** The service has already set deviations within the error of its fit to zero. */
export function describeLettering(
  { letterSpacingEm, widthScale, slantDeg }: NonNullable<FontMatch['fitParameters']>,
  isPerspectiveCorrected: boolean,
): Lettering {
  return {
    tracking: Math.round((letterSpacingEm * 1000) / TRACKING_STEP) * TRACKING_STEP,
    widthPercent: isPerspectiveCorrected ? null : Math.round(widthScale * 100),
    slantDeg: Math.round(slantDeg),
  };
}
