import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import type { DerivedValue } from 'react-native-reanimated';
import type { Point, Rectangle, Size } from '../../../services/images/geometry/types';
import {
  clampScale,
  createViewport,
  fitViewport,
  getFittedScale,
  getVisibleRegion,
  mapToImage,
} from '../../../services/images/geometry/viewport';

/** Absorbs rounding in the comparison with the fitted scale. */
const MIN_ZOOM_FACTOR = 1.01;

export type ViewportControls = ReturnType<typeof useViewport>;

/**
 * Zoom and pan over `content`, starting on `initialRegion`. The state is the image region to show
 * rather than a scale and an offset, so the region stays in view when the canvas is resized.
 */
export function useViewport(
  content: DerivedValue<Rectangle>,
  initialRegion: DerivedValue<Rectangle>,
) {
  const viewSize = useSharedValue<Size>({ width: 0, height: 0 });
  const zoomedRegion = useSharedValue<Rectangle | null>(null);

  // `viewport` updates once a frame, so gestures call this: a pinch and a pan share one frame.
  const computeViewport = () => {
    'worklet';
    return fitViewport(zoomedRegion.get() ?? initialRegion.get(), content.get(), viewSize.get());
  };
  const viewport = useDerivedValue(computeViewport);
  const isZoomed = useDerivedValue(
    () => viewport.get().scale > MIN_ZOOM_FACTOR * getFittedScale(content.get(), viewSize.get()),
  );

  const zoomView = (factor: number, focalPoint: Point) => {
    'worklet';
    const current = computeViewport();
    const scale = clampScale(current.scale * factor, content.get(), viewSize.get());
    const zoomed = createViewport(scale, mapToImage(current, focalPoint), focalPoint);
    zoomedRegion.set(getVisibleRegion(zoomed, viewSize.get()));
  };

  const panView = (offsetPt: Point) => {
    'worklet';
    const { scale, offsetX, offsetY } = computeViewport();
    const panned = { scale, offsetX: offsetX + offsetPt.x, offsetY: offsetY + offsetPt.y };
    if (isZoomed.get()) zoomedRegion.set(getVisibleRegion(panned, viewSize.get()));
  };

  function animateToRegion(region: Rectangle): void {
    zoomedRegion.set(getVisibleRegion(viewport.get(), viewSize.get()));
    zoomedRegion.set(withTiming(region));
  }

  const resetView = () => {
    'worklet';
    zoomedRegion.set(null);
  };

  return { content, viewSize, viewport, isZoomed, zoomView, panView, animateToRegion, resetView };
}
