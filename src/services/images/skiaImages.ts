import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import type { FileStore } from './FileStore';
import type { Size } from './geometry/types';

export function decodeImage(bytes: Uint8Array): SkImage {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) throw new Error(`Cannot decode an image of ${bytes.length} bytes.`);
  return image;
}

export async function loadImage(fileStore: FileStore, fileName: string): Promise<SkImage> {
  return decodeImage(await fileStore.readBytes(fileName));
}

/** Draws on a CPU surface, which unlike a GPU surface works on the JavaScript thread. */
export function renderImage({ width, height }: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a surface of ${width} × ${height} px.`);
  draw(surface.getCanvas());
  return surface.makeImageSnapshot();
}
