import { createTestPlatform } from '../../support/createTestPlatform';
import {
  getIdentification,
  identifyCrop,
  listIdentifications,
  seedIdentification,
} from '../../support/identificationFixtures';
import { flushPromises, launchServices } from '../../support/launchServices';

describe.each<[string, (text: string) => string]>([
  ['is truncated', (text) => text.slice(0, -10)],
  ['has an unknown status', (text) => text.replace('"done"', '"archived"')],
  ['has a later format version', (text) => text.replace('"formatVersion":1', '"formatVersion":2')],
])('a record that %s', (_, damageRecord) => {
  async function launchWithDamagedRecord() {
    const platform = createTestPlatform();
    const intact = await seedIdentification(platform);
    const damaged = await seedIdentification(platform);
    const { values } = platform.keyValueStorage;
    const key = `identification/${damaged.id}`;
    values.set(key, damageRecord(values.get(key)!));
    return { services: await launchServices(platform), intact, damaged };
  }

  test('does not cost the other records', async () => {
    const { services, intact } = await launchWithDamagedRecord();

    expect(listIdentifications(services)).toEqual([intact]);
  });

  test('keeps its files', async () => {
    const { services, damaged } = await launchWithDamagedRecord();

    expect(await services.fileStore.hasFile(damaged.photo.fileName)).toBe(true);
  });
});

test('a launch deletes the photo of an editor session that was killed', async () => {
  const platform = createTestPlatform();
  await platform.fileStore.writeText('abandoned-photo.jpg', '');

  await launchServices(platform);

  expect(await platform.fileStore.listFileNames()).toEqual([]);
});

test('an identification that cannot be stored is rejected and not listed', async () => {
  const services = await launchServices(createTestPlatform());
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await expect(identifyCrop(services)).rejects.toThrow('Disk full');

  expect(listIdentifications(services)).toEqual([]);
});

test('a failed update is reported', async () => {
  const services = await launchServices(createTestPlatform());
  const { id } = await identifyCrop(services);
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  services.identifications.setChosenFont(id, { fontId: 'f_lobster', name: 'Lobster' });
  await flushPromises();

  expect(services.toasts.store.getState().toastKey).toBe('writeFailed');
});

test('results that cannot be written fail the attempt and keep the earlier match', async () => {
  const services = await launchServices(createTestPlatform());
  const { id, match } = await identifyCrop(services);
  jest.spyOn(services.fileStore, 'writeText').mockRejectedValue(new Error('Disk full'));

  services.identifications.matchAgain(id);
  await flushPromises();

  expect(getIdentification(services, id)).toMatchObject({
    progress: { errorCode: 'storage_failed' },
    match,
  });
});

test('the device id is the same after a restart', async () => {
  const platform = createTestPlatform();
  const firstLaunch = await launchServices(platform);

  const secondLaunch = await launchServices(platform);

  expect(secondLaunch.settings.store.getState()).toEqual(firstLaunch.settings.store.getState());
});
