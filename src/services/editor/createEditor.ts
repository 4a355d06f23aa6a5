import { createStore } from 'zustand';
import type { Identifications } from '../identifications/createIdentifications';
import type { Identification } from '../identifications/identification';
import { computeCorrection, type Adjustment } from '../images/geometry/correction';
import { createInitialSelection } from '../images/geometry/selection';
import type { Rectangle } from '../images/geometry/types';
import { listCropFileNames, listPhotoFileNames } from '../images/photo';
import { prepareCrop } from '../images/prepareCrop';
import { normalizeText } from '../latinText';
import type { Category } from '../search/category';
import { createPhotoImporter, type PhotoImporterServices } from './createPhotoImporter';
import { getCropPlan, INITIAL_EDITOR_STATE } from './editorState';

interface EditorServices extends PhotoImporterServices {
  identifications: Identifications;
}

/** Holds the photo that is being edited, from the picker until Identify. */
export function createEditor(services: EditorServices) {
  const { identifications } = services;
  const store = createStore(() => INITIAL_EDITOR_STATE);

  function reopenSelection({ id, photo: editedPhoto, query }: Identification): void {
    const { rotationDeg, corners, selection, ...photo } = editedPhoto;
    store.setState({
      session: { photo, adjustment: { rotationDeg, corners }, replacesId: id },
      selection,
      category: query.category,
      typedText: query.typedText ?? '',
    });
  }

  function reopenForAnotherLine(identification: Identification): void {
    reopenSelection(identification);
    store.setState(({ session }) => ({
      session: session && { ...session, replacesId: null },
      selection: null,
      typedText: '',
    }));
  }

  /** A different adjustment moves the text within the corrected image, so it resets the selection. */
  function setAdjustment(adjustment: Adjustment): void {
    const { session } = store.getState();
    if (!session || JSON.stringify(adjustment) === JSON.stringify(session.adjustment)) return;
    const { correctedSize } = computeCorrection(session.photo.size, adjustment);
    store.setState({
      session: { ...session, adjustment },
      selection: createInitialSelection(correctedSize),
    });
  }

  /** Stores the selection as an identification and resolves to its id. */
  async function submitSelection(): Promise<string> {
    const { session, selection, category, typedText } = store.getState();
    const plan = getCropPlan(store.getState());
    if (!session || !selection || !plan) {
      throw new Error(`selection ${JSON.stringify(selection)} is not on an open photo.`);
    }

    const crop = await prepareCrop(services, session.photo, plan);
    try {
      // Leaving the editor while the crop is prepared deletes the photo.
      if (store.getState().session !== session) throw new Error('The session has been closed.');
      return await identifications.createIdentification({
        photo: { ...session.photo, ...session.adjustment, selection },
        crop,
        category,
        typedText: normalizeText(typedText) || null,
        replacesId: session.replacesId,
      });
    } catch (error) {
      await identifications.releaseFiles(listCropFileNames(crop));
      throw error;
    }
  }

  /** Deletes the session's photo, unless an identification now references it. */
  function closeSession(): void {
    const { session } = store.getState();
    if (!session) return;
    store.setState(INITIAL_EDITOR_STATE);
    void identifications.releaseFiles(listPhotoFileNames(session.photo));
  }

  return {
    ...createPhotoImporter(services, store),
    store,
    reopenSelection,
    reopenForAnotherLine,
    setAdjustment,
    setSelection: (selection: Rectangle | null) => store.setState({ selection }),
    setCategory: (category: Category) => store.setState({ category }),
    setTypedText: (typedText: string) => store.setState({ typedText }),
    submitSelection,
    closeSession,
  };
}
