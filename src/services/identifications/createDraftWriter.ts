import type { FileStore } from '../images/FileStore';
import type { Crop, EditedPhoto } from '../images/photo';
import { loadImage } from '../images/skiaImages';
import type { Toasts } from '../toasts/createToasts';
import type { Deleter } from './createDeleter';
import type { Repository } from './createRepository';
import { measureCropColors } from './cropColors';
import { hasResults, type Identification, type MatchQuery } from './identification';
import { INITIAL_PROGRESS } from './progress';

export interface IdentificationInput extends MatchQuery {
  photo: EditedPhoto;
  crop: Crop;
  /** The identification whose selection the user changed. */
  replacesId: string | null;
}

interface Dependencies {
  fileStore: FileStore;
  generateId: () => string;
  toasts: Toasts;
  repository: Repository;
  deleter: Deleter;
}

/**
 * Stores new identifications. One that changes an earlier selection replaces the earlier
 * identification, but never discards results before it has its own, and never a chosen font.
 */
export function createDraftWriter(dependencies: Dependencies) {
  const { fileStore, generateId, toasts, repository, deleter } = dependencies;

  function findReplaced({ replacesId }: Pick<Identification, 'replacesId'>) {
    return replacesId === null ? undefined : repository.findById(replacesId);
  }

  async function deleteUnlessChosen({ id, chosenFont }: Identification): Promise<void> {
    if (chosenFont) return;
    await deleter.deleteIdentification(id).catch(() => toasts.showToast('deleteFailed'));
  }

  /** Resolves to the new id. Rejects when the record cannot be stored. */
  async function storeDraft(input: IdentificationInput): Promise<string> {
    const { photo, crop, category, typedText } = input;
    const replaced = findReplaced(input);
    const isReplacedEmpty = replaced !== undefined && !hasResults(replaced);
    const id = generateId();
    await repository.insertRecord({
      id,
      createdAt: new Date().toISOString(),
      photo,
      crop: { ...crop, ...measureCropColors(await loadImage(fileStore, crop.displayFileName)) },
      query: { category, typedText },
      progress: INITIAL_PROGRESS,
      match: null,
      chosenFont: null,
      replacesId: isReplacedEmpty ? replaced.replacesId : input.replacesId,
    });
    if (isReplacedEmpty) await deleteUnlessChosen(replaced);
    return id;
  }

  async function completeReplacement(id: string): Promise<void> {
    const identification = repository.findById(id);
    if (!identification || !hasResults(identification)) return;
    const replaced = findReplaced(identification);
    if (replaced) await deleteUnlessChosen(replaced);
  }

  return { storeDraft, completeReplacement };
}
