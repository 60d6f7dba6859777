import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { getCreationsOptions } from '@/api/creationQueries';
import { mergeCreations, type CreationRow } from '@/authoring/creationRows';
import { useRuntime } from '@/hooks/useRuntime';

import { useFocusedDrafts } from '../useFocusedDrafts';

type Creations = {
  rows: CreationRow[];
  isPending: boolean;
  error: Error | null;
  refetch: () => void;
};

/** The signed-in user's creations. Those on the phone are listed without waiting for the server. */
export function useCreations(): Creations {
  const { api } = useRuntime();
  const drafts = useFocusedDrafts();
  const { data, isPending, error, refetch } = useQuery({
    ...getCreationsOptions(api),
    subscribed: useIsFocused(),
  });
  const rows = useMemo(() => mergeCreations(data ?? [], Object.values(drafts)), [data, drafts]);
  return { rows, isPending, error: data ? null : error, refetch };
}
