/**
 * The app's private files. Records hold file names rather than URIs, because the path of the iOS
 * document directory changes across app updates. A name may have the form `directory/file`.
 */
export interface FileStore {
  /** Returns a URI that image components and the image transformer can load. */
  getUri(fileName: string): string;
  hasFile(fileName: string): Promise<boolean>;
  writeBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  writeText(fileName: string, text: string): Promise<void>;
  readBytes(fileName: string): Promise<Uint8Array>;
  readText(fileName: string): Promise<string>;
  /** Returns the file in the form that the platform's `FormData` can send. */
  getUploadPart(fileName: string): Promise<Blob>;
  /** Lists the files and directories of the top level. */
  listFileNames(): Promise<string[]>;
  /** Deletes a file, or a directory with its contents. Succeeds when it is already absent. */
  deleteFile(fileName: string): Promise<void>;
  /** Moves a file that the picker or the image transformer created into the store. */
  importTemporaryFile(uri: string, fileName: string): Promise<void>;
  /** Deletes a file that the picker or the image transformer created. */
  deleteTemporaryFile(uri: string): Promise<void>;
}
