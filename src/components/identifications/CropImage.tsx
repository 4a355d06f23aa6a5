import { Image } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useServices } from '../../services/context';
import type { Identification } from '../../services/identifications/identification';
import { radii, spacing, useAppTheme } from '../ui/theme';

interface Props extends ViewProps {
  crop: Identification['crop'];
  imageOpacity?: number;
}

/** Shows the whole crop on its own background color. `children` are laid over the image's area. */
export function CropImage({ crop, imageOpacity = 1, style, children, ...viewProps }: Props) {
  const { fileStore } = useServices();
  const { colors } = useAppTheme();
  const frameColors = { backgroundColor: crop.backgroundColor, borderColor: colors.outlineVariant };
  return (
    <View style={[styles.frame, frameColors, style]} {...viewProps}>
      <View style={styles.imageArea}>
        <Image
          source={fileStore.getUri(crop.displayFileName)}
          contentFit="contain"
          // A disk cache would keep a copy of the crop after its deletion.
          cachePolicy="memory"
          style={[StyleSheet.absoluteFill, { opacity: imageOpacity }]}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.thumbnail,
    borderWidth: StyleSheet.hairlineWidth,
  },
  imageArea: { flex: 1 },
});
