import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useIsShortScreen } from './useIsShortScreen';

/** True when the keyboard leaves room for little more than a field and one sample. */
export function useIsTypingOnShortScreen(): boolean {
  const isKeyboardVisible = useIsKeyboardVisible();
  return useIsShortScreen() && isKeyboardVisible;
}
