import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import type { LocalDraft } from '@/authoring/localDraft';
import { useRuntime } from '@/hooks/useRuntime';
import type { RecordsById } from '@/store/accountCollection';

function skipSubscription(): () => void {
  return () => undefined;
}

/** A covered screen does not subscribe, so that typing never redraws the screens below it. */
export function useFocusedDrafts(): RecordsById<LocalDraft> {
  const { drafts } = useRuntime().authoring;
  return useSyncExternalStore(
    useIsFocused() ? drafts.subscribe : skipSubscription,
    drafts.getState,
  );
}
