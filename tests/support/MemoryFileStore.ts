import { listEntryFileNames, listTopLevelNames } from '../../dev/fileNames';
import type { FileStore } from '../../src/services/images/FileStore';

const URI_PREFIX = 'file:///documents/';

export class MemoryFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();
  readonly temporaryFiles = new Map<string, Uint8Array>();
  private temporaryFileCount = 0;

  /** Does what the picker and the image transformer do in the cache directory. Returns the URI. */
  createTemporaryFile(bytes: Uint8Array): string {
    this.temporaryFileCount += 1;
    const uri = `file:///cache/${this.temporaryFileCount}`;
    this.temporaryFiles.set(uri, bytes);
    return uri;
  }

  readUri(uri: string): Uint8Array {
    const bytes = this.temporaryFiles.get(uri) ?? this.files.get(uri.replace(URI_PREFIX, ''));
    if (!bytes) throw new Error(`No file at uri ${uri}`);
    return bytes;
  }

  getUri(fileName: string) {
    return URI_PREFIX + fileName;
  }

  async hasFile(fileName: string) {
    return this.files.has(fileName);
  }

  async writeBytes(fileName: string, bytes: Uint8Array) {
    this.files.set(fileName, bytes);
  }

  async writeText(fileName: string, text: string) {
    await this.writeBytes(fileName, Buffer.from(text));
  }

  async readBytes(fileName: string) {
    return this.readUri(this.getUri(fileName));
  }

  async readText(fileName: string) {
    return Buffer.from(await this.readBytes(fileName)).toString();
  }

  async getUploadPart(fileName: string) {
    return new Blob([new Uint8Array(await this.readBytes(fileName))]);
  }

  async listFileNames() {
    return listTopLevelNames(this.files.keys());
  }

  async deleteFile(entryName: string) {
    listEntryFileNames(this.files.keys(), entryName).forEach((name) => this.files.delete(name));
  }

  async importTemporaryFile(uri: string, fileName: string) {
    this.files.set(fileName, this.readUri(uri));
    this.temporaryFiles.delete(uri);
  }

  async deleteTemporaryFile(uri: string) {
    this.temporaryFiles.delete(uri);
  }
}
