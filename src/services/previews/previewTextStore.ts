import { createStore } from 'zustand';

/** The preview text that the user typed, by identification id. Results and Font Detail share it. */
export function createPreviewTextStore() {
  return createStore<Partial<Record<string, string>>>(() => ({}));
}
