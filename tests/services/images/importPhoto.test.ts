import { choosePhotoFormat, importPhoto } from '../../../src/services/images/importPhoto';
import { loadImage } from '../../../src/services/images/skiaImages';
import { createTestPlatform } from '../../support/createTestPlatform';
import { drawBlankPhoto } from '../../support/testImages';

/** As wide as a 48-megapixel photo. */
const WIDE_SIZE = { width: 8064, height: 63 };

test.each([
  ['a JPEG screenshot', 'png', 'image/jpeg', 1440, 3120],
  ['a HEIC screenshot', 'png', 'image/heic', 1320, 2868],
  ['a large PNG', 'png', 'image/png', 6000, 4000],
  ['an image of unknown type', 'png', null, 6000, 4000],
  ['a HEIC photo', 'jpeg', 'image/heic', 4032, 3024],
  ['a 48-megapixel photo', 'jpeg', 'image/jpeg', 8064, 6048],
])('%s is stored as %s', (_, expectedFormat, mimeType, width, height) => {
  expect(choosePhotoFormat({ uri: '', mimeType, size: { width, height } })).toBe(expectedFormat);
});

test('a photo that fits a texture is stored once', async () => {
  const platform = createTestPlatform();
  const uri = platform.fileStore.createTemporaryFile(drawBlankPhoto());

  const photo = await importPhoto(platform, uri, 'png');

  expect(await platform.fileStore.listFileNames()).toEqual([photo.displayFileName]);
});

test('only the displayed copy of a large photo is downscaled', async () => {
  const platform = createTestPlatform();
  const uri = platform.fileStore.createTemporaryFile(drawBlankPhoto(WIDE_SIZE));

  const photo = await importPhoto(platform, uri, 'png');

  expect((await loadImage(platform.fileStore, photo.fileName)).width()).toBe(8064);
  expect((await loadImage(platform.fileStore, photo.displayFileName)).width()).toBe(4096);
});

test('a failure to make the displayed copy leaves no file', async () => {
  const platform = createTestPlatform();
  const uri = platform.fileStore.createTemporaryFile(drawBlankPhoto(WIDE_SIZE));
  jest
    .spyOn(platform.imageTransformer, 'transformImage')
    .mockResolvedValueOnce({ uri, size: WIDE_SIZE })
    .mockRejectedValueOnce(new Error('Out of memory'));

  await expect(importPhoto(platform, uri, 'png')).rejects.toThrow('Out of memory');

  expect(await platform.fileStore.listFileNames()).toEqual([]);
});
