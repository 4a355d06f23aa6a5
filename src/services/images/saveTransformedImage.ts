import type { FileStore } from './FileStore';
import type { Size } from './geometry/types';
import type { ImageSource, ImageTransform, ImageTransformer } from './ImageTransformer';

export interface ImageServices {
  fileStore: FileStore;
  imageTransformer: ImageTransformer;
  generateId: () => string;
}

/** Transforms `source` into a new file of the store. */
export async function saveTransformedImage(
  { fileStore, imageTransformer, generateId }: ImageServices,
  source: ImageSource,
  transform: ImageTransform,
): Promise<{ fileName: string; size: Size }> {
  const { uri, size } = await imageTransformer.transformImage(source, transform);
  const fileName = `${generateId()}.${transform.format}`;
  await fileStore.importTemporaryFile(uri, fileName);
  return { fileName, size };
}
