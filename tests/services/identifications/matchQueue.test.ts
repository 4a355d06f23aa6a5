import { readResults } from '../../../src/services/identifications/matchFiles';
import { FontSearchError } from '../../../src/services/search/FontSearchError';
import { createTestPlatform } from '../../support/createTestPlatform';
import { holdResponses } from '../../support/holdResponses';
import {
  getIdentification,
  identifyCrop,
  seedIdentification,
} from '../../support/identificationFixtures';
import { flushPromises, launchServices } from '../../support/launchServices';

test('a match fails with "timeout" after 20 seconds, and not before', async () => {
  const services = await launchServices(createTestPlatform('timeout'));
  const { id } = await identifyCrop(services);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(getIdentification(services, id).progress.status).toBe('matching');

  await jest.advanceTimersByTimeAsync(1);
  expect(getIdentification(services, id).progress).toMatchObject({ errorCode: 'timeout' });
});

test('a network error fails with "unavailable"', async () => {
  const platform = createTestPlatform();
  jest.spyOn(platform.searchClient, 'uploadCrop').mockRejectedValue(new Error('fetch failed'));

  const { progress } = await seedIdentification(platform);

  expect(progress).toEqual({ status: 'failed', errorCode: 'unavailable', remoteImageKey: null });
});

test('a retry after a failed match does not upload again', async () => {
  const platform = createTestPlatform('unavailable');
  const services = await launchServices(platform);
  const { id } = await identifyCrop(services);
  platform.searchClient.scenario = 'success';

  services.identifications.matchAgain(id);
  await flushPromises();

  expect(getIdentification(services, id).progress.status).toBe('done');
  expect(platform.searchClient.uploadsByKey.size).toBe(1);
});

test.each(['uploadCrop', 'matchFonts', 'downloadPreview'] as const)(
  'the next launch completes an identification that was killed during %s',
  async (requestName) => {
    const platform = createTestPlatform();
    jest
      .spyOn(platform.searchClient, requestName)
      .mockReturnValueOnce(new Promise<never>(() => {}));
    const { id } = await seedIdentification(platform);

    const services = await launchServices(platform);

    expect(getIdentification(services, id)).toMatchObject({
      progress: { status: 'done' },
      match: { hasStoredSamples: true },
    });
  },
);

test('losing the connection during a match returns the identification to draft', async () => {
  const services = await launchServices(createTestPlatform('delay'));
  const { id } = await identifyCrop(services);

  services.connectivity.setState({ isConnected: false });
  await flushPromises();

  expect(getIdentification(services, id).progress.status).toBe('draft');
});

test('the response to a superseded query is discarded', async () => {
  const services = await launchServices(createTestPlatform());
  const releaseResponses = holdResponses(services.searchClient, 'matchFonts');
  const { id } = await identifyCrop(services, { category: 'google' });

  services.identifications.matchAgain(id, { category: 'commercial', typedText: null });
  await releaseResponses();

  const results = await readResults(services.fileStore, getIdentification(services, id).match!);
  expect(new Set(results.map(({ license }) => license))).toEqual(new Set(['commercial']));
});

test('a new match deletes the files of the previous one', async () => {
  const services = await launchServices(createTestPlatform());
  const { id, match } = await identifyCrop(services);

  services.identifications.matchAgain(id, { category: 'google', typedText: null });
  await flushPromises();

  expect(await services.fileStore.listFileNames()).not.toContain(match?.directoryName);
});

test('an expired upload is sent again without an error', async () => {
  const platform = createTestPlatform();
  const services = await launchServices(platform);
  const { id } = await identifyCrop(services);
  platform.searchClient.uploadsByKey.clear();

  services.identifications.matchAgain(id);
  await flushPromises();

  const [remoteImageKey] = platform.searchClient.uploadsByKey.keys();
  expect(getIdentification(services, id).progress).toEqual({ status: 'done', remoteImageKey });
});

test('an upload that keeps expiring is sent again only once', async () => {
  const platform = createTestPlatform();
  jest
    .spyOn(platform.searchClient, 'matchFonts')
    .mockRejectedValue(new FontSearchError('upload_not_found', ''));

  const { progress } = await seedIdentification(platform);

  expect(progress).toMatchObject({ errorCode: 'upload_not_found' });
  expect(platform.searchClient.uploadsByKey.size).toBe(2);
});

test('a match succeeds when the font counts are unavailable', async () => {
  const platform = createTestPlatform();
  jest.spyOn(platform.searchClient, 'getFontCounts').mockRejectedValue(new Error('fetch failed'));

  const { match } = await seedIdentification(platform);

  expect(match).toMatchObject({ topMatch: { name: 'Lobster' }, searchedFontCount: null });
});

test('a font that left the catalog does not cost the other samples', async () => {
  const platform = createTestPlatform();
  jest
    .spyOn(platform.searchClient, 'downloadPreview')
    .mockRejectedValueOnce(new FontSearchError('font_not_found', ''));

  const { match } = await seedIdentification(platform);

  expect(match?.hasStoredSamples).toBe(true);
});

test('at most three identifications run at a time', async () => {
  const platform = createTestPlatform('delay');
  const services = await launchServices(platform);

  for (let count = 0; count < 5; count++) await identifyCrop(services);

  expect(platform.searchClient.uploadsByKey.size).toBe(3);
});
