import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/** True when the user has finished the experience and has not begun it again. */
export function useIsFinished(experienceId: string): boolean {
  return useStore(useRuntime().progress, (records) => Boolean(records[experienceId]?.finishedAt));
}
