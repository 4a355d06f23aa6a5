import { hasResults } from '../../../src/services/identifications/identification';
import { createTestPlatform } from '../../support/createTestPlatform';
import { holdResponses } from '../../support/holdResponses';
import { identifyCrop, listIdentifications } from '../../support/identificationFixtures';
import { flushPromises, launchServices } from '../../support/launchServices';

async function launchWithIdentification() {
  const platform = createTestPlatform();
  const services = await launchServices(platform);
  return { platform, services, identification: await identifyCrop(services) };
}

describe('deleting an identification', () => {
  test('leaves no record, file or upload', async () => {
    const { platform, services, identification } = await launchWithIdentification();

    await services.identifications.deleteIdentification(identification.id);
    await flushPromises();

    expect(await platform.keyValueStorage.getAllKeys()).toEqual(['settings']);
    expect(await platform.fileStore.listFileNames()).toEqual([]);
    expect(platform.searchClient.uploadsByKey.size).toBe(0);
  });

  test.each(['uploadCrop', 'matchFonts', 'downloadPreview'] as const)(
    'during %s leaves no file or upload once the response arrives',
    async (requestName) => {
      const platform = createTestPlatform();
      const services = await launchServices(platform);
      const releaseResponses = holdResponses(platform.searchClient, requestName);
      const { id } = await identifyCrop(services);

      await services.identifications.deleteIdentification(id);
      await releaseResponses();

      expect(await platform.fileStore.listFileNames()).toEqual([]);
      expect(platform.searchClient.uploadsByKey.size).toBe(0);
    },
  );

  test('while its overlay loads leaves no file', async () => {
    const { platform, services } = await launchWithIdentification();
    const identification = listIdentifications(services).find(hasResults)!;
    const releaseResponses = holdResponses(platform.searchClient, 'getOverlay');
    void services.identifications.loadOverlayUri(identification, 'f_lobster');
    await flushPromises();

    await services.identifications.deleteIdentification(identification.id);
    await releaseResponses();

    expect(await platform.fileStore.listFileNames()).toEqual([]);
  });

  test('keeps the photo that another line shares', async () => {
    const { platform, services, identification } = await launchWithIdentification();
    await identifyCrop(services, { photo: identification.photo });

    await services.identifications.deleteIdentification(identification.id);

    expect(await platform.fileStore.hasFile(identification.photo.fileName)).toBe(true);
  });

  test('repeats a failed request on the next launch', async () => {
    const { platform, services, identification } = await launchWithIdentification();
    jest
      .spyOn(platform.searchClient, 'deleteUpload')
      .mockRejectedValueOnce(new Error('fetch failed'));
    await services.identifications.deleteIdentification(identification.id);
    await flushPromises();
    expect(platform.searchClient.uploadsByKey.size).toBe(1);

    await launchServices(platform);

    expect(platform.searchClient.uploadsByKey.size).toBe(0);
  });

  test('works when storage is too full to queue the request', async () => {
    const { platform, services, identification } = await launchWithIdentification();
    jest.spyOn(platform.keyValueStorage, 'multiSet').mockRejectedValue(new Error('Disk full'));

    await services.identifications.deleteIdentification(identification.id);
    await flushPromises();

    expect(listIdentifications(services)).toEqual([]);
    expect(platform.searchClient.uploadsByKey.size).toBe(0);
  });
});

describe('Delete my data', () => {
  test('clears every file and the cached previews', async () => {
    const { platform, services } = await launchWithIdentification();

    await services.identifications.deleteAllData();

    expect(await platform.fileStore.listFileNames()).toEqual([]);
    expect(platform.clearImageCache).toHaveBeenCalled();
  });

  test('removes unreadable records too', async () => {
    const platform = createTestPlatform();
    await platform.keyValueStorage.setItem('identification/corrupt', '{"trunc');
    const services = await launchServices(platform);

    await services.identifications.deleteAllData();

    expect(await platform.keyValueStorage.getAllKeys()).toEqual(['settings']);
  });

  test('deletes an upload whose key never reached the app', async () => {
    const platform = createTestPlatform();
    const services = await launchServices(platform);
    holdResponses(platform.searchClient, 'uploadCrop');
    await identifyCrop(services);

    await services.identifications.deleteAllData();

    expect(platform.searchClient.uploadsByKey.size).toBe(0);
  });

  test('does not touch later uploads when its request is repeated', async () => {
    const { platform, services } = await launchWithIdentification();
    const deleteAllUploads = jest.spyOn(platform.searchClient, 'deleteAllUploads');
    deleteAllUploads.mockRejectedValueOnce(new Error('fetch failed'));
    await services.identifications.deleteAllData();
    const { progress } = await identifyCrop(services);

    await launchServices(platform);

    expect(deleteAllUploads).toHaveBeenCalledTimes(2);
    expect([...platform.searchClient.uploadsByKey.keys()]).toEqual([progress.remoteImageKey]);
  });

  test('gets a new device id on the next launch when it was killed halfway', async () => {
    const { platform, services } = await launchWithIdentification();
    const { deviceId } = services.settings.store.getState();
    platform.clearImageCache.mockReturnValueOnce(new Promise(() => {}));
    void services.identifications.deleteAllData();
    await flushPromises();

    const { settings } = await launchServices(platform);

    expect(settings.store.getState().deviceId).not.toBe(deviceId);
  });
});
