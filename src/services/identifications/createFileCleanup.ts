import type { FileStore } from '../images/FileStore';
import type { Repository } from './createRepository';
import { listFileNames } from './identification';

export type FileCleanup = ReturnType<typeof createFileCleanup>;

interface Dependencies {
  fileStore: FileStore;
  repository: Repository;
}

export function createFileCleanup({ fileStore, repository }: Dependencies) {
  /**
   * Deletes those of `fileNames` that no identification references; several may share a photo.
   * A file that cannot be deleted is left for the next launch.
   */
  async function releaseFiles(fileNames: string[]): Promise<void> {
    // Until its removal is stored, a record can return after a restart and needs its files.
    await repository.waitForWrites();
    const referencedNames = new Set(repository.listAll().flatMap(listFileNames));
    const unreferencedNames = [...new Set(fileNames)].filter((name) => !referencedNames.has(name));
    await Promise.allSettled(unreferencedNames.map((name) => fileStore.deleteFile(name)));
  }

  /**
   * Deletes every unreferenced file, except those that an unreadable record names. It must not run
   * during an editor session, whose photo is not referenced yet.
   */
  async function deleteOrphanedFiles(unreadableTexts: string[] = []): Promise<void> {
    const fileNames = await fileStore.listFileNames();
    await releaseFiles(
      fileNames.filter((name) => !unreadableTexts.some((text) => text.includes(name))),
    );
  }

  return { releaseFiles, deleteOrphanedFiles };
}
