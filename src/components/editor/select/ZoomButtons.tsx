import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEditorState } from '../../../services/editor/useEditorState';
import { IconButton } from '../../ui/IconButton';
import { darkTheme, sizes, spacing } from '../../ui/theme';
import type { ViewportControls } from '../canvas/useViewport';
import { useMirroredValue } from '../useMirroredValue';

interface Props {
  viewportControls: ViewportControls;
  onZoomToSelection: () => void;
}

/** One-handed alternatives to pinching. */
export function ZoomButtons({ viewportControls, onZoomToSelection }: Props) {
  const { t } = useTranslation('editor', { keyPrefix: 'select' });
  const { content, animateToRegion } = viewportControls;
  const isZoomed = useMirroredValue(viewportControls.isZoomed, false);
  const hasSelection = useEditorState((state) => state.selection !== null);
  return (
    <View style={styles.row}>
      {isZoomed && (
        <IconButton
          icon="magnify-minus-outline"
          label={t('showWholePhoto')}
          onPress={() => animateToRegion(content.get())}
          style={styles.button}
        />
      )}
      {hasSelection && (
        <IconButton
          icon="magnify-plus-outline"
          label={t('zoomToSelection')}
          onPress={onZoomToSelection}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  button: { borderRadius: sizes.touchTarget / 2, backgroundColor: darkTheme.colors.backdrop },
});
