import type { ImagePicker, PickerResult } from '../../src/services/images/ImagePicker';

/** Each source answers with the result that the test assigned, and otherwise cancels. */
export class FakeImagePicker implements ImagePicker {
  cameraResult: PickerResult = { status: 'canceled' };
  galleryResult: PickerResult = { status: 'canceled' };
  pendingResult: PickerResult = { status: 'canceled' };

  async takePhoto() {
    return this.cameraResult;
  }

  async pickFromGallery() {
    return this.galleryResult;
  }

  async getPendingResult() {
    return this.pendingResult;
  }
}
