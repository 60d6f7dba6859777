import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/store/readonlyStore';

import type { ListeningState } from './listeningTypes';

/** A slower load is shown as loading. */
const MAX_HOLD_MS = 150;

type ScreenStore = {
  store: ReadonlyStore<ListeningState>;
  /** Runs `applyChanges` as one update, and resolves once `store` shows it. */
  runBatch: (applyChanges: () => void) => Promise<void>;
};

function isStoryStarting({ tour }: ListeningState): boolean {
  return tour !== null && tour.isAudioLoading && tour.state.playback.kind === 'playing';
}

/**
 * The copy of `liveStore` that screens read. It lags while a story is starting, because drawing the
 * story would occupy the JavaScript thread just when the player needs it to start the sound.
 */
export function createScreenStore(liveStore: ReadonlyStore<ListeningState>): ScreenStore {
  const store = createStore(() => liveStore.getState());
  const publishListeners: (() => void)[] = [];
  let holdTimer: ReturnType<typeof setTimeout> | undefined;
  let isBatching = false;

  function publishState(): void {
    clearTimeout(holdTimer);
    holdTimer = undefined;
    store.setState(liveStore.getState());
    publishListeners.splice(0).forEach((listener) => listener());
  }

  function publishOrHold(): void {
    if (isBatching) return;
    const shouldHold = isStoryStarting(liveStore.getState()) && !isStoryStarting(store.getState());
    if (shouldHold) holdTimer ??= setTimeout(publishState, MAX_HOLD_MS);
    else publishState();
  }

  liveStore.subscribe(publishOrHold);
  return {
    store,
    runBatch(applyChanges) {
      isBatching = true;
      try {
        applyChanges();
      } finally {
        isBatching = false;
      }
      return new Promise((resolve) => {
        publishListeners.push(resolve);
        publishOrHold();
      });
    },
  };
}
