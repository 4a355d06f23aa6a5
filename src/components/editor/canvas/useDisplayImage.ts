import type { SkImage } from '@shopify/react-native-skia';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../services/context';
import { chooseBackdropColor } from '../../../services/images/chooseBackdropColor';
import type { Size } from '../../../services/images/geometry/types';
import type { Photo } from '../../../services/images/photo';
import { loadImage } from '../../../services/images/skiaImages';

export interface DisplayImage {
  image: SkImage;
  /** The photo's full size, which may exceed that of `image`. */
  size: Size;
  backdropColor: string | null;
}

/** Both editor screens share one decoded image, which is dropped when the last of them closes. */
export function useDisplayImage({ displayFileName, size }: Photo) {
  const { fileStore } = useServices();
  return useQuery({
    queryKey: ['displayImage', displayFileName],
    async queryFn(): Promise<DisplayImage> {
      const image = await loadImage(fileStore, displayFileName);
      // Looking for transparency decodes on the JavaScript thread, and a JPEG has none.
      const backdropColor = displayFileName.endsWith('.png') ? chooseBackdropColor(image) : null;
      return { image, size, backdropColor };
    },
    gcTime: 0,
  });
}
