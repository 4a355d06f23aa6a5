import { ImageFormat, Skia } from '@shopify/react-native-skia';
import type {
  ImageSource,
  ImageTransform,
  ImageTransformer,
} from '../../src/services/images/ImageTransformer';
import { decodeImage, renderImage } from '../../src/services/images/skiaImages';
import type { MemoryFileStore } from './MemoryFileStore';

/** Jest replaces bundled assets with an id, so each is read as a blank image of this size. */
const ASSET_SIZE = { width: 400, height: 300 };

/** Does the work of expo-image-manipulator on real pixels. */
export class CanvasKitImageTransformer implements ImageTransformer {
  constructor(private readonly fileStore: MemoryFileStore) {}

  async transformImage(source: ImageSource, transform: ImageTransform) {
    const image =
      typeof source === 'string'
        ? decodeImage(this.fileStore.readUri(source))
        : renderImage(ASSET_SIZE, (canvas) => canvas.clear(Skia.Color('white')));
    const { x, y, w, h } = transform.cropBox ?? { x: 0, y: 0, w: image.width(), h: image.height() };
    const { width, height } = transform.scaledSize ?? { width: w, height: h };
    const { rotationDeg = 0, format } = transform;
    const size = rotationDeg % 180 === 0 ? { width, height } : { width: height, height: width };

    const output = renderImage(size, (canvas) => {
      canvas.translate(size.width / 2, size.height / 2);
      canvas.rotate(rotationDeg, 0, 0);
      const destination = Skia.XYWHRect(-width / 2, -height / 2, width, height);
      canvas.drawImageRect(image, Skia.XYWHRect(x, y, w, h), destination, Skia.Paint());
    });
    const bytes = output.encodeToBytes(format === 'png' ? ImageFormat.PNG : ImageFormat.JPEG);
    return { uri: this.fileStore.createTemporaryFile(bytes), size };
  }
}
