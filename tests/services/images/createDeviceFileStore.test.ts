import { Directory, File, Paths } from 'expo-file-system';
import { createDeviceFileStore } from '../../../src/services/images/createDeviceFileStore';

// jest-expo backs expo-file-system with the library's own in-memory file system.
afterEach(() => new Directory(Paths.document, 'identifications').delete());

test('a write creates the directory in the file name', async () => {
  const fileStore = createDeviceFileStore();

  await fileStore.writeText('match/results.json', '[]');

  expect(await fileStore.readText('match/results.json')).toBe('[]');
  expect(await fileStore.listFileNames()).toEqual(['match']);
});

test('deleting a directory deletes its files', async () => {
  const fileStore = createDeviceFileStore();
  await fileStore.writeBytes('match/0.png', Uint8Array.of(1));

  await fileStore.deleteFile('match');

  expect(await fileStore.hasFile('match/0.png')).toBe(false);
});

test('deleting an absent file succeeds', async () => {
  await expect(createDeviceFileStore().deleteFile('absent.png')).resolves.toBeUndefined();
});

test('an imported file leaves the cache directory', async () => {
  const fileStore = createDeviceFileStore();
  const temporaryFile = new File(Paths.cache, 'picked.png');
  temporaryFile.write('pixels');

  await fileStore.importTemporaryFile(temporaryFile.uri, 'photo.png');

  expect(await fileStore.readText('photo.png')).toBe('pixels');
  expect(temporaryFile.exists).toBe(false);
});
