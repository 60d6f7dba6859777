import type { ReviewContent } from '@cobbletale/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getWriteKey } from '@/store/queuedWriteStore';

import { useRuntime } from './useRuntime';

export type PendingReview = {
  /** Null for a deletion. */
  content: ReviewContent | null;
  /** Null while the write is waiting to be sent. */
  refusalCode: string | null;
  queuedAt: string;
};

/** The user's review write that the server has not accepted, if there is one. */
export function usePendingReview(experienceId: string): PendingReview | null {
  const entry = useStore(
    useRuntime().offline.queueStore,
    (entries) => entries[getWriteKey('review', experienceId)],
  );
  return useMemo(() => {
    if (entry?.write.kind !== 'review') return null;
    return {
      content: entry.write.content,
      refusalCode: entry.refusalCode,
      queuedAt: entry.queuedAt,
    };
  }, [entry]);
}
