import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './FileStore';

export function createDeviceFileStore(): FileStore {
  const directory = new Directory(Paths.document, 'identifications');
  directory.create({ idempotent: true });
  const getFile = (fileName: string) => new File(directory, fileName);

  async function writeFile(fileName: string, content: string | Uint8Array): Promise<void> {
    const file = getFile(fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
  }

  return {
    getUri: (fileName) => getFile(fileName).uri,
    hasFile: async (fileName) => getFile(fileName).exists,
    writeBytes: writeFile,
    writeText: writeFile,
    readBytes: (fileName) => getFile(fileName).bytes(),
    readText: (fileName) => getFile(fileName).text(),
    // Expo's fetch sends a `File`, but rejects `{ uri }` parts and blobs made from bytes.
    getUploadPart: async (fileName) => getFile(fileName),
    listFileNames: async () => directory.list().map((entry) => entry.name),
    deleteFile: (fileName) => deleteEntry(Paths.join(directory, fileName)),
    importTemporaryFile: (uri, fileName) => new File(uri).move(getFile(fileName)),
    deleteTemporaryFile: deleteEntry,
  };
}

async function deleteEntry(uri: string): Promise<void> {
  const { exists, isDirectory } = Paths.info(uri);
  if (!exists) return;
  const entry = isDirectory ? new Directory(uri) : new File(uri);
  entry.delete();
}
