import type { Size } from './geometry/types';

export interface PickedImage {
  /** A temporary copy in its original format, with its EXIF data. */
  uri: string;
  mimeType: string | null;
  size: Size;
}

export type PickerResult =
  | { status: 'picked'; image: PickedImage }
  | { status: 'canceled' }
  | { status: 'permissionDenied' };

/** The system camera and gallery. Each method rejects when the system fails to deliver an image. */
export interface ImagePicker {
  takePhoto(): Promise<PickerResult>;
  pickFromGallery(): Promise<PickerResult>;
  /** Returns, once, the image that was being picked when Android destroyed the activity. */
  getPendingResult(): Promise<PickerResult>;
}
