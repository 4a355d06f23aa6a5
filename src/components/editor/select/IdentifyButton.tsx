import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../../services/context';
import { getCropPlan } from '../../../services/editor/editorState';
import { useEditorState } from '../../../services/editor/useEditorState';
import { isLatinText } from '../../../services/latinText';
import { getResultsHref } from '../../identifications/routes';
import { Button } from '../../ui/Button';

export function IdentifyButton() {
  const { t } = useTranslation('editor');
  const { editor, toasts } = useServices();
  const router = useRouter();
  const isValid = useEditorState(
    (state) => getCropPlan(state) !== null && isLatinText(state.typedText),
  );
  const { mutate, isPending } = useMutation({
    mutationFn: editor.submitSelection,
    networkMode: 'always',
    gcTime: 0,
  });
  // A second tap can arrive before React renders `isPending`.
  const isSubmittedRef = useRef(false);

  function submitOnce(): void {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    Keyboard.dismiss();
    // These callbacks do not run once the user has left the screen.
    mutate(undefined, {
      onSuccess(id) {
        router.dismissAll();
        router.push(getResultsHref(id));
      },
      onError() {
        isSubmittedRef.current = false;
        toasts.showToast('writeFailed');
      },
    });
  }

  return (
    <Button
      icon="magnify"
      label={t('select.identify')}
      disabled={!isValid}
      isLoading={isPending}
      onPress={submitOnce}
    />
  );
}
