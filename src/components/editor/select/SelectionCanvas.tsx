import { Fill, Group } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import type { EditorSession } from '../../../services/editor/editorState';
import { computeCorrection } from '../../../services/images/geometry/correction';
import { createRectangle, expandRectangle } from '../../../services/images/geometry/rectangle';
import {
  createCenteredSelection,
  moveSelection,
} from '../../../services/images/geometry/selection';
import type { Point } from '../../../services/images/geometry/types';
import { darkTheme } from '../../ui/theme';
import { PhotoCanvas } from '../canvas/PhotoCanvas';
import { createMoveHandlers } from '../canvas/useAccessibilityActions';
import { useViewport } from '../canvas/useViewport';
import { useViewRect } from '../canvas/useViewRect';
import { HeightBadge } from './HeightBadge';
import { SelectionMessage } from './SelectionMessage';
import { useSelectionShape } from './useSelectionShape';
import { ZoomButtons } from './ZoomButtons';

/** The context kept around a selection that is zoomed to, as a share of its size. */
const ZOOM_MARGIN_RATIO = 0.1;
const SCRIM_OPACITY = 0.55;

interface Props {
  session: EditorSession;
  isKeyboardVisible: boolean;
}

/** Shows the corrected image, dimmed outside the selection. */
export function SelectionCanvas({ session: { photo, adjustment }, isKeyboardVisible }: Props) {
  const { t } = useTranslation('editor');
  const { sourceToCorrected, correctedSize, subjectRegion } = computeCorrection(
    photo.size,
    adjustment,
  );
  const photoMatrix = useDerivedValue(() => sourceToCorrected);
  const viewportControls = useViewport(
    useDerivedValue(() => createRectangle(correctedSize)),
    useDerivedValue(() => subjectRegion),
  );
  const { viewport, viewSize, animateToRegion } = viewportControls;
  const { selection, shape, commitSelection } = useSelectionShape(correctedSize);
  const selectionRect = useViewRect(selection, viewport);
  const scrimOpacity = useDerivedValue<number>(() => (selection.get() ? SCRIM_OPACITY : 0));

  function zoomToSelection(): void {
    const rectangle = selection.get();
    if (!rectangle) return;
    const { w, h } = rectangle;
    animateToRegion(expandRectangle(rectangle, w * ZOOM_MARGIN_RATIO, h * ZOOM_MARGIN_RATIO));
  }

  function shiftSelection(offsetPt: Point): void {
    const rectangle = selection.get() ?? createCenteredSelection(correctedSize);
    const { scale } = viewport.get();
    const offset = { x: offsetPt.x / scale, y: offsetPt.y / scale };
    commitSelection(moveSelection(rectangle, offset, correctedSize));
  }

  // The keyboard leaves a strip of the canvas, in which the user must read the letters to type.
  const revealLetters = useEffectEvent(zoomToSelection);
  useEffect(() => {
    if (isKeyboardVisible) revealLetters();
  }, [isKeyboardVisible]);

  return (
    <PhotoCanvas
      photo={photo}
      photoMatrix={photoMatrix}
      viewportControls={viewportControls}
      shape={shape}
      overlay={
        <Group clip={selectionRect} invertClip>
          <Fill color={darkTheme.colors.background} opacity={scrimOpacity} blendMode="srcATop" />
        </Group>
      }
      message={!isKeyboardVisible && <SelectionMessage />}
      actionHandlers={{
        activate: () => commitSelection(createCenteredSelection(correctedSize)),
        ...createMoveHandlers(shiftSelection),
      }}
    >
      {isKeyboardVisible ? (
        <Pressable
          role="button"
          aria-label={t('select.hideKeyboard')}
          onPress={Keyboard.dismiss}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <HeightBadge selection={selection} selectionRect={selectionRect} viewSize={viewSize} />
          <ZoomButtons viewportControls={viewportControls} onZoomToSelection={zoomToSelection} />
        </>
      )}
    </PhotoCanvas>
  );
}
