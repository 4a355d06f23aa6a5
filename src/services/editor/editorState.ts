import type { StoreApi } from 'zustand';
import type { Adjustment } from '../images/geometry/correction';
import { planCrop, type CropPlan } from '../images/geometry/cropPlan';
import type { Rectangle } from '../images/geometry/types';
import type { Photo } from '../images/photo';
import type { Category } from '../search/category';
import type { SampleName } from './samples';

export type PhotoOrigin = 'camera' | 'gallery' | SampleName;

export type ImportState =
  | { status: 'idle' }
  | { status: 'importing'; origin: PhotoOrigin }
  | { status: 'imported' }
  | { status: 'permissionDenied' }
  | { status: 'unreadable' }
  | { status: 'tooLarge'; megapixelCount: number };

export interface EditorSession {
  photo: Photo;
  adjustment: Adjustment;
  /** The identification whose selection is being changed. */
  replacesId: string | null;
}

/** The fields after `session` change often, so they are apart from it and re-render no screen. */
export interface EditorState {
  importState: ImportState;
  session: EditorSession | null;
  selection: Rectangle | null;
  category: Category;
  typedText: string;
}

export type EditorStore = StoreApi<EditorState>;

export const INITIAL_EDITOR_STATE: EditorState = {
  importState: { status: 'idle' },
  session: null,
  selection: null,
  category: 'all',
  typedText: '',
};

/** Returns null until the user has selected a part of the photo. */
export function getCropPlan({ session, selection }: EditorState): CropPlan | null {
  return session && selection && planCrop(session.photo.size, session.adjustment, selection);
}

export function hasImportFailed({ importState: { status } }: EditorState): boolean {
  return status === 'permissionDenied' || status === 'unreadable' || status === 'tooLarge';
}
