import {
  createPicture,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../services/context';
import { chooseBackdropColor } from '../../../services/images/chooseBackdropColor';
import type { Size } from '../../../services/images/geometry/types';
import type { Photo } from '../../../services/images/photo';
import { loadImage } from '../../../services/images/skiaImages';

function recordPhoto(image: SkImage, { width, height }: Size, backdropColor: string | null) {
  const bounds = Skia.XYWHRect(0, 0, width, height);
  return createPicture((canvas) => {
    if (backdropColor) {
      const paint = Skia.Paint();
      paint.setColor(Skia.Color(backdropColor));
      canvas.drawRect(bounds, paint);
    }
    canvas.scale(width / image.width(), height / image.height());
    // Without mipmaps, which Skia's <Image> ignores, small text breaks up when zoomed out.
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  }, bounds);
}

/**
 * Loads the displayed copy of `photo` as a picture in full-resolution coordinates. Both editor
 * screens share it, and it is dropped when the last of them closes.
 */
export function usePhotoPicture({ displayFileName, size }: Photo) {
  const { fileStore } = useServices();
  return useQuery({
    queryKey: ['photoPicture', displayFileName],
    async queryFn() {
      const image = await loadImage(fileStore, displayFileName);
      // Looking for transparency decodes on the JavaScript thread, and a JPEG has none.
      const backdropColor = displayFileName.endsWith('.png') ? chooseBackdropColor(image) : null;
      return recordPhoto(image, size, backdropColor);
    },
    gcTime: 0,
  });
}
