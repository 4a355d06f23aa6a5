import { useFocusEffect, useRouter } from 'expo-router';
import { useServices } from '../../services/context';
import type { Identification } from '../../services/identifications/identification';

/** Opens Select Text on an identification's photo, and closes the session on coming back. */
export function useReopenEditor(identification: Identification) {
  const { editor } = useServices();
  const router = useRouter();
  useFocusEffect(editor.closeSession);

  return {
    changeSelection() {
      editor.reopenSelection(identification);
      router.navigate('/select');
    },
    identifyAnotherLine() {
      editor.reopenForAnotherLine(identification);
      router.navigate('/select');
    },
  };
}
