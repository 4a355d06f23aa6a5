import { PixelRatio } from 'react-native';

/** In points. */
export const SAMPLE_HEIGHTS = { row: 48, large: 84 } as const;

export type SampleSize = keyof typeof SAMPLE_HEIGHTS;

export function getSampleHeightPx(size: SampleSize): number {
  return PixelRatio.getPixelSizeForLayoutSize(SAMPLE_HEIGHTS[size]);
}

/** The size at which Results shows, and therefore stores, the sample of a rank. */
export function getResultsSampleSize(rank: number): SampleSize {
  return rank === 0 ? 'large' : 'row';
}
