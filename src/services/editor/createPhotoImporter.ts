import { createDefaultCorners } from '../images/geometry/correction';
import { createCenteredSelection, createInitialSelection } from '../images/geometry/selection';
import type { Rectangle } from '../images/geometry/types';
import type { ImagePicker, PickerResult } from '../images/ImagePicker';
import {
  choosePhotoFormat,
  countMegapixels,
  importPhoto,
  MAX_PHOTO_MEGAPIXELS,
} from '../images/importPhoto';
import type { Photo } from '../images/photo';
import type { ImageServices } from '../images/saveTransformedImage';
import type { Settings } from '../settings/createSettings';
import type { EditorStore, ImportState, PhotoOrigin } from './editorState';
import { SAMPLE_ASSETS, type SampleName } from './samples';

export interface PhotoImporterServices extends ImageServices {
  imagePicker: ImagePicker;
  settings: Settings;
}

/** Each returned function resolves to whether it opened a session, and never rejects. */
export function createPhotoImporter(services: PhotoImporterServices, store: EditorStore) {
  const { fileStore, imagePicker, settings } = services;

  function openSession(photo: Photo, selection: Rectangle | null): ImportState {
    const adjustment = { rotationDeg: 0, corners: createDefaultCorners(photo.size, 0) };
    store.setState({
      session: { photo, adjustment, replacesId: null },
      selection,
      category: settings.store.getState().defaultCategory,
      typedText: '',
    });
    return { status: 'imported' };
  }

  async function importPickerResult(pendingResult: Promise<PickerResult>): Promise<ImportState> {
    const result = await pendingResult;
    if (result.status === 'canceled') return { status: 'idle' };
    if (result.status === 'permissionDenied') return result;
    try {
      const megapixelCount = Math.ceil(countMegapixels(result.image.size));
      if (megapixelCount > MAX_PHOTO_MEGAPIXELS) return { status: 'tooLarge', megapixelCount };
      const photo = await importPhoto(services, result.image.uri, choosePhotoFormat(result.image));
      return openSession(photo, createInitialSelection(photo.size));
    } finally {
      // The picker's copy still has its EXIF data. If it cannot be deleted, the system evicts it.
      await Promise.allSettled([fileStore.deleteTemporaryFile(result.image.uri)]);
    }
  }

  async function importSample(sampleName: SampleName): Promise<ImportState> {
    const photo = await importPhoto(services, SAMPLE_ASSETS[sampleName], 'jpeg');
    return openSession(photo, createCenteredSelection(photo.size));
  }

  async function runImport(origin: PhotoOrigin, startImport: () => Promise<ImportState>) {
    if (store.getState().importState.status === 'importing') return false;
    store.setState({ importState: { status: 'importing', origin } });
    const importState = await startImport().catch((): ImportState => ({ status: 'unreadable' }));
    store.setState({ importState });
    return importState.status === 'imported';
  }

  return {
    takePhoto: () => runImport('camera', () => importPickerResult(imagePicker.takePhoto())),
    pickFromGallery: () =>
      runImport('gallery', () => importPickerResult(imagePicker.pickFromGallery())),
    recoverPendingPhoto: () =>
      runImport('camera', () => importPickerResult(imagePicker.getPendingResult())),
    openSample: (sampleName: SampleName) => runImport(sampleName, () => importSample(sampleName)),
  };
}
