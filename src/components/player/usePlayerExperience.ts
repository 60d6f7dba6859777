import type { Experience } from '@cobbletale/domain';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';

/** The experience of the running tour, or of the ended one whose recap has not been shown yet. */
export function usePlayerExperience(): Experience | undefined {
  return useStore(useRuntime().listening.store, ({ tour, recap }) => (tour ?? recap)?.experience);
}
