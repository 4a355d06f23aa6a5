import { Canvas, Group } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import type { Matrix } from '../../../services/images/geometry/matrix';
import { createRectangle, getCenter } from '../../../services/images/geometry/rectangle';
import type { Photo } from '../../../services/images/photo';
import { Notice } from '../../ui/Notice';
import { Spinner } from '../../ui/Spinner';
import { darkTheme, spacing } from '../../ui/theme';
import { CornerHandles } from './CornerHandles';
import { Magnifier } from './Magnifier';
import { PhotoLayer } from './PhotoLayer';
import { ShapeOutline } from './ShapeOutline';
import { createMoveHandlers, useAccessibilityActions } from './useAccessibilityActions';
import type { ActionHandlers } from './useAccessibilityActions';
import { useCanvasGesture, type EditableShape } from './useCanvasGesture';
import { usePhotoPicture } from './usePhotoPicture';
import type { ViewportControls } from './useViewport';
import { useViewRect } from './useViewRect';

const ZOOM_STEP_FACTOR = 2;

interface Props {
  photo: Photo;
  /** Maps source pixels to the image in which `shape` lies. */
  photoMatrix: DerivedValue<Matrix>;
  viewportControls: ViewportControls;
  shape: EditableShape;
  /** Skia nodes that are drawn over the photo, in view points. */
  overlay: ReactNode;
  /** Shown along the top edge, except while the magnifier is. */
  message: ReactNode;
  /** Adds to the photo's screen reader actions, or replaces its panning. */
  actionHandlers?: ActionHandlers;
  children?: ReactNode;
}

/** The zoomable photo with a four-cornered shape, which both editor screens are built around. */
export function PhotoCanvas(props: Props) {
  const { photo, photoMatrix, viewportControls, shape, overlay, message, children } = props;
  const { content, viewSize, viewport, zoomView, panView } = viewportControls;
  const { t } = useTranslation('editor');
  const { data: picture, isPending, isError } = usePhotoPicture(photo);
  const { gesture, draggedCorner } = useCanvasGesture(viewportControls, shape);
  const contentRect = useViewRect(content, viewport);
  const messageStyle = useAnimatedStyle(() => ({ opacity: draggedCorner.get() ? 0 : 1 }));

  const getViewCenter = () => getCenter(createRectangle(viewSize.get()));
  const actionProps = useAccessibilityActions({
    zoomIn: () => zoomView(ZOOM_STEP_FACTOR, getViewCenter()),
    zoomOut: () => zoomView(1 / ZOOM_STEP_FACTOR, getViewCenter()),
    ...createMoveHandlers(panView),
    ...props.actionHandlers,
  });

  function updateViewSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    viewSize.set({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.container} onLayout={updateViewSize}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View role="img" aria-label={t('photo')} style={styles.fill} {...actionProps}>
            {picture && (
              <Canvas style={styles.fill}>
                <Group clip={contentRect}>
                  <PhotoLayer picture={picture} photoMatrix={photoMatrix} viewport={viewport} />
                  {overlay}
                </Group>
                <ShapeOutline quad={shape.quad} viewport={viewport} />
                <Magnifier
                  picture={picture}
                  photoMatrix={photoMatrix}
                  viewportControls={viewportControls}
                  target={draggedCorner}
                />
              </Canvas>
            )}
          </View>
          <CornerHandles shape={shape} viewport={viewport} />
        </View>
      </GestureDetector>
      {isPending && <Spinner label={t('loadingPhoto')} />}
      <Animated.View style={[styles.message, messageStyle]}>
        {isError ? (
          <Notice icon="image-broken-variant" tone="error" message={t('unreadablePhoto')} />
        ) : (
          message
        )}
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: darkTheme.colors.surface,
  },
  fill: { flex: 1 },
  message: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    pointerEvents: 'none',
  },
});
