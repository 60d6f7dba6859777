import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { createStore } from 'zustand/vanilla';

import type { StopRow } from './stopRows';

/** The stop that was open last, until the list has shown it. Going back carries no parameters. */
const editedStopStore = createStore<string | null>(() => null);

export function markStopEdited(stopId: string): void {
  editedStopStore.setState(stopId);
}

/** On each return to the list, scrolls to the stop that was open last. Returns its id. */
export function useEditedStop(
  listRef: RefObject<FlashListRef<StopRow> | null>,
  rows: readonly StopRow[],
): string | null {
  const isFocused = useIsFocused();
  const [editedStopId, setEditedStopId] = useState<string | null>(null);

  const revealEditedStop = useEffectEvent(() => {
    const stopId = editedStopStore.getState();
    editedStopStore.setState(null);
    setEditedStopId(stopId);
    const index = rows.findIndex(({ stop }) => stop.id === stopId);
    if (index !== -1)
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });

  useEffect(() => {
    if (!isFocused) return;
    // A new row is laid out by the next frame.
    const frameId = requestAnimationFrame(() => revealEditedStop());
    return (): void => cancelAnimationFrame(frameId);
  }, [isFocused]);

  return editedStopId;
}
