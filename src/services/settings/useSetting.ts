import { useStore } from 'zustand';
import { useServices } from '../context';
import type { SettingValues } from './createSettings';

export function useSetting<Name extends keyof SettingValues>(name: Name): SettingValues[Name] {
  return useStore(useServices().settings.store, (values) => values[name]);
}
