import { useStore } from 'zustand';
import { useServices } from '../context';
import type { EditorState, PhotoOrigin } from './editorState';

export function useEditorState<Value>(selectValue: (state: EditorState) => Value): Value {
  return useStore(useServices().editor.store, selectValue);
}

export function useIsImporting(origin: PhotoOrigin): boolean {
  return useEditorState(
    ({ importState }) => importState.status === 'importing' && importState.origin === origin,
  );
}
