import { useTranslation } from 'react-i18next';
import { useAnimatedReaction, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import {
  computeCorrection,
  createPhotoRotation,
  getRotatedOutline,
} from '../../../services/images/geometry/correction';
import { createRectangle, getBoundingBox } from '../../../services/images/geometry/rectangle';
import type { Photo } from '../../../services/images/photo';
import { CanvasHint } from '../canvas/CanvasHint';
import { PhotoCanvas } from '../canvas/PhotoCanvas';
import { useViewport } from '../canvas/useViewport';
import { LevelGrid } from './LevelGrid';
import type { AdjustmentControls } from './useAdjustmentControls';

interface Props {
  photo: Photo;
  controls: AdjustmentControls;
  isPreviewOn: boolean;
  isRotating: SharedValue<boolean>;
}

/** Shows the rotated photo with its corner handles or, as a preview, the corrected image. */
export function AdjustCanvas({ photo, controls, isPreviewOn, isRotating }: Props) {
  const { t } = useTranslation('editor');
  const { size } = photo;
  const { adjustment, turnDeg, isPerspectiveOn, moveCorner } = controls;

  const projection = useDerivedValue(() => {
    if (isPreviewOn) {
      const correction = computeCorrection(size, adjustment.get());
      const content = createRectangle(correction.correctedSize);
      return { matrix: correction.sourceToCorrected, content, region: correction.subjectRegion };
    }
    const { rotationDeg, corners } = adjustment.get();
    const content = getBoundingBox([...getRotatedOutline(size, rotationDeg), ...corners]);
    return { matrix: createPhotoRotation(size, rotationDeg), content, region: content };
  });
  const photoMatrix = useDerivedValue(() => projection.get().matrix);
  const viewportControls = useViewport(
    useDerivedValue(() => projection.get().content),
    useDerivedValue(() => projection.get().region),
  );
  const quad = useDerivedValue(() =>
    isPerspectiveOn && !isPreviewOn ? adjustment.get().corners : null,
  );
  const isGridVisible = useDerivedValue(() => isPreviewOn || isRotating.get());

  // After a quarter turn or a switch of preview, the zoomed region would show something else.
  const { resetView, viewSize } = viewportControls;
  useAnimatedReaction(
    () => `${turnDeg.get()} ${isPreviewOn}`,
    (current, previous) => {
      if (current !== previous) resetView();
    },
  );

  const editingHint = t(isPerspectiveOn ? 'adjust.perspectiveHint' : 'adjust.rotationHint');
  return (
    <PhotoCanvas
      photo={photo}
      photoMatrix={photoMatrix}
      viewportControls={viewportControls}
      shape={{ name: 'corners', quad, moveCorner }}
      overlay={<LevelGrid viewSize={viewSize} isVisible={isGridVisible} />}
      message={<CanvasHint text={isPreviewOn ? t('adjust.previewHint') : editingHint} />}
    />
  );
}
