import { createStore } from 'zustand';
import type { toasts } from '../i18n/en/toasts';

export type ToastKey = keyof typeof toasts;

export type Toasts = ReturnType<typeof createToasts>;

/** Holds the one transient message that is shown above the current screen. */
export function createToasts() {
  const store = createStore<{ toastKey: ToastKey | null }>(() => ({ toastKey: null }));

  return {
    store,
    showToast: (toastKey: ToastKey) => store.setState({ toastKey }),
    dismissToast: () => store.setState({ toastKey: null }),
  };
}
