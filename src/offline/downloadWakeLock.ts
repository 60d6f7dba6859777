import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { DownloadWorker } from './downloadWorker';

const WAKE_LOCK_TAG = 'download';

/** Prevents auto-lock during a transfer, because iOS suspends a locked app and its downloads. */
export function keepAwakeDuringTransfers(transferStore: DownloadWorker['transferStore']): void {
  transferStore.subscribe(({ progress }, previous) => {
    if (Boolean(progress) === Boolean(previous.progress)) return;
    const setWakeLock = progress ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Both reject without an Android activity, and the transfer does not depend on either.
    setWakeLock(WAKE_LOCK_TAG).catch(() => undefined);
  });
}
