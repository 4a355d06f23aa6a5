import { Skia } from '@shopify/react-native-skia';
import type { IdentificationInput } from '../../src/services/identifications/createDraftWriter';
import type { Identification } from '../../src/services/identifications/identification';
import { createDefaultCorners } from '../../src/services/images/geometry/correction';
import { renderImage } from '../../src/services/images/skiaImages';
import type { PlatformServices, Services } from '../../src/services/services';
import { flushPromises, launchServices } from './launchServices';

const SIZE = { width: 96, height: 24 };

/** Stores a blank photo and its crop, as the editor does before Identify. */
export async function createIdentificationInput(
  { fileStore, generateId }: PlatformServices,
  overrides: Partial<IdentificationInput> = {},
): Promise<IdentificationInput> {
  const png = renderImage(SIZE, (canvas) => canvas.clear(Skia.Color('white'))).encodeToBytes();

  async function storeImage(): Promise<string> {
    const fileName = `${generateId()}.png`;
    await fileStore.writeBytes(fileName, png);
    return fileName;
  }

  const photoFileName = overrides.photo?.fileName ?? (await storeImage());
  const cropFileName = await storeImage();
  return {
    photo: {
      rotationDeg: 0,
      corners: createDefaultCorners(SIZE, 0),
      fileName: photoFileName,
      displayFileName: photoFileName,
      size: SIZE,
      selection: { x: 0, y: 0, w: SIZE.width, h: SIZE.height },
    },
    crop: {
      uploadFileName: cropFileName,
      displayFileName: cropFileName,
      widthPx: SIZE.width,
      heightPx: SIZE.height,
      warp: null,
    },
    category: 'all',
    typedText: null,
    replacesId: null,
    ...overrides,
  };
}

export function listIdentifications({ identifications }: Services): Identification[] {
  return identifications.store.getState().identifications;
}

export function getIdentification(services: Services, id: string): Identification {
  const identification = listIdentifications(services).find((candidate) => candidate.id === id);
  if (!identification) throw new Error(`No identification has the id ${id}.`);
  return identification;
}

/** Does what a tap on Identify does, and returns the identification once the queue is idle. */
export async function identifyCrop(services: Services, overrides?: Partial<IdentificationInput>) {
  // Gives each identification a later `createdAt` than the one before.
  jest.setSystemTime(Date.now() + 1_000);
  const input = await createIdentificationInput(services, overrides);
  const id = await services.identifications.createIdentification(input);
  await flushPromises();
  return getIdentification(services, id);
}

/** Leaves an identification on the phone, as an earlier launch of the app would have. */
export async function seedIdentification(
  platform: PlatformServices,
  overrides?: Partial<IdentificationInput>,
) {
  // The earlier launch has ended, so it must not react to later network changes.
  const connectivity = { ...platform.connectivity, subscribe: () => () => {} };
  return identifyCrop(await launchServices({ ...platform, connectivity }), overrides);
}
