import { create } from 'zustand';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** True while touches are being ignored. */
export const useDoubleTapGuard = create(() => false);

/** Ignores touches for a moment. Call it from a press that puts another control under the finger. */
export function ignoreSecondTap(): void {
  useDoubleTapGuard.setState(true);
  setTimeout(() => useDoubleTapGuard.setState(false), DOUBLE_TAP_TIMEOUT_MS);
}
