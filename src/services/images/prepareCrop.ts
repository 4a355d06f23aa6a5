import { FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';
import { chooseBackdropColor } from './chooseBackdropColor';
import type { CropPlan } from './geometry/cropPlan';
import { createRectification } from './geometry/matrix';
import type { Crop, Photo } from './photo';
import { saveTransformedImage, type ImageServices } from './saveTransformedImage';
import { loadImage, renderImage } from './skiaImages';

async function saveUpload(services: ImageServices, photo: Photo, plan: CropPlan): Promise<string> {
  const { cropBox, scaledSize, rotationDeg } = plan;
  // Resampling softens edges even at a scale of 1.
  const isDownscaled = scaledSize.width < cropBox.w || scaledSize.height < cropBox.h;
  const upload = await saveTransformedImage(services, services.fileStore.getUri(photo.fileName), {
    cropBox,
    scaledSize: isDownscaled ? scaledSize : undefined,
    rotationDeg,
    format: 'png',
  });
  return upload.fileName;
}

/** Repeats the server's warp and flattening, so that the corrected crop can be shown offline. */
async function saveCorrectedCrop(
  { fileStore, generateId }: ImageServices,
  uploadFileName: string,
  { warpCorners, outputSize }: CropPlan,
): Promise<string> {
  const upload = await loadImage(fileStore, uploadFileName);
  const backdropColor = chooseBackdropColor(upload);
  if (!warpCorners && !backdropColor) return uploadFileName;

  const paint = Skia.Paint();
  paint.setShader(
    upload.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None),
  );
  const correctedCrop = renderImage(outputSize, (canvas) => {
    if (backdropColor) canvas.clear(Skia.Color(backdropColor));
    if (warpCorners) canvas.concat(Skia.Matrix(createRectification(warpCorners, outputSize)));
    canvas.drawPaint(paint);
  });
  const fileName = `${generateId()}.png`;
  await fileStore.writeBytes(fileName, correctedCrop.encodeToBytes());
  return fileName;
}

/** Cuts the planned crop out of the full-resolution photo. */
export async function prepareCrop(
  services: ImageServices,
  photo: Photo,
  plan: CropPlan,
): Promise<Crop> {
  const { width, height } = plan.outputSize;
  const corners = plan.warpCorners;
  const uploadFileName = await saveUpload(services, photo, plan);
  try {
    return {
      uploadFileName,
      displayFileName: await saveCorrectedCrop(services, uploadFileName, plan),
      widthPx: width,
      heightPx: height,
      warp: corners && { corners, outputWidthPx: width, outputHeightPx: height },
    };
  } catch (error) {
    await services.fileStore.deleteFile(uploadFileName);
    throw error;
  }
}
