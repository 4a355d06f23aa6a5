import type { FileStore } from '../src/services/images/FileStore';
import { listEntryFileNames, listTopLevelNames } from './fileNames';

/**
 * Stands in for expo-file-system, which has no web implementation. Files persist in the Cache API,
 * and all get an object URL at start-up because `getUri` is synchronous.
 */
export async function createBrowserFileStore(): Promise<FileStore> {
  const cache = await caches.open('typeloupe-files');
  const objectUrls = new Map<string, string>();

  async function readBlob(fileName: string): Promise<Blob> {
    const response = await cache.match(`/${fileName}`);
    if (!response) throw new Error(`No file with fileName ${fileName}`);
    return response.blob();
  }

  async function writeBlob(fileName: string, blob: Blob): Promise<void> {
    await cache.put(`/${fileName}`, new Response(blob));
    objectUrls.set(fileName, URL.createObjectURL(blob));
  }

  for (const request of await cache.keys()) {
    const fileName = decodeURI(new URL(request.url).pathname.slice(1));
    objectUrls.set(fileName, URL.createObjectURL(await readBlob(fileName)));
  }

  return {
    getUri: (fileName) => objectUrls.get(fileName) ?? 'about:invalid',
    hasFile: async (fileName) => objectUrls.has(fileName),
    writeBytes: (fileName, bytes) => writeBlob(fileName, new Blob([new Uint8Array(bytes)])),
    writeText: (fileName, text) => writeBlob(fileName, new Blob([text])),
    readBytes: async (fileName) => new Uint8Array(await (await readBlob(fileName)).arrayBuffer()),
    readText: async (fileName) => (await readBlob(fileName)).text(),
    getUploadPart: readBlob,
    listFileNames: async () => listTopLevelNames(objectUrls.keys()),
    async deleteFile(entryName) {
      for (const fileName of listEntryFileNames(objectUrls.keys(), entryName)) {
        objectUrls.delete(fileName);
        await cache.delete(`/${fileName}`);
      }
    },
    async importTemporaryFile(uri, fileName) {
      await writeBlob(fileName, await (await fetch(uri)).blob());
      URL.revokeObjectURL(uri);
    },
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  };
}
