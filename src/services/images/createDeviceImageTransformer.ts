import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { ImageTransformer } from './ImageTransformer';

const SAVE_OPTIONS = {
  png: { format: SaveFormat.PNG },
  jpeg: { format: SaveFormat.JPEG, compress: 0.95 },
};

export function createDeviceImageTransformer(): ImageTransformer {
  return {
    async transformImage(source, { cropBox, scaledSize, rotationDeg, format }) {
      // In an Android release build a bundled image is a drawable resource, which has no file URI.
      const input = typeof source === 'string' ? source : await Image.loadAsync(source);
      const context = ImageManipulator.manipulate(input);
      let image: ImageRef | undefined;
      try {
        if (cropBox) {
          const { x, y, w, h } = cropBox;
          context.crop({ originX: x, originY: y, width: w, height: h });
        }
        if (scaledSize) context.resize(scaledSize);
        if (rotationDeg) context.rotate(rotationDeg);
        image = await context.renderAsync();
        const { uri, width, height } = await image.saveAsync(SAVE_OPTIONS[format]);
        return { uri, size: { width, height } };
      } finally {
        // A 48-megapixel bitmap takes 192 MB, too much to leave to the garbage collector.
        image?.release();
        context.release();
      }
    },
  };
}
