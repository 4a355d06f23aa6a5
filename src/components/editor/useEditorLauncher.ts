import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../../services/context';

/** Opens Adjust Image once an import succeeds, and closes the session on coming back. */
export function useEditorLauncher() {
  const router = useRouter();
  useFocusEffect(useServices().editor.closeSession);

  return useCallback(
    async (pendingImport: Promise<boolean>) => {
      if (await pendingImport) router.navigate('/adjust');
    },
    [router],
  );
}
