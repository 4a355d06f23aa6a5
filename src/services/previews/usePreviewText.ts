import { useCallback } from 'react';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';
import { useServices } from '../context';
import type { MatchedIdentification } from '../identifications/identification';
import { isLatinText, normalizeText } from '../latinText';

const DEBOUNCE_DELAY_MS = 200;

export function usePreviewText({ id, match }: MatchedIdentification) {
  const { previewTextStore } = useServices();
  const fieldText = useStore(previewTextStore, (texts) => texts[id]) ?? match.initialPreviewText;
  const [debouncedText] = useDebounce(fieldText, DEBOUNCE_DELAY_MS);
  /** `undefined` restores the initial text. */
  const setFieldText = useCallback(
    (text: string | undefined) => previewTextStore.setState({ [id]: text }),
    [previewTextStore, id],
  );

  return {
    fieldText,
    setFieldText,
    sampleText: isLatinText(debouncedText)
      ? normalizeText(debouncedText)
      : match.initialPreviewText,
  };
}
