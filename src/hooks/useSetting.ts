import { useStore } from 'zustand';

import type { Settings } from '@/store/settingsStore';

import { useRuntime } from './useRuntime';

/** One persisted setting and its setter. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useRuntime();
  const value = useStore(settings, (state) => state[name]);
  return [value, (nextValue) => void settings.update({ [name]: nextValue })];
}
