import { useStore } from 'zustand';

import type { SessionState } from '@/store/sessionStore';

import { useRuntime } from './useRuntime';

export function useSession(): SessionState {
  return useStore(useRuntime().session);
}
