import type { Fix, LocationAccess } from '@cobbletale/domain';

/** The text of Android's foreground service notification. */
export type TourNotice = { title: string; body: string };

export type LocationService = {
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system's "while using" prompt, if the system still allows it. */
  requestAccess: () => Promise<LocationAccess>;
  /** One recent fix, or null when there is none. Never prompts. */
  getCurrentFix: () => Promise<Fix | null>;
  /** Precise foreground fixes, until the returned function is called. Never prompts. */
  watchFixes: (listener: (fix: Fix) => void) => () => void;
  /** Starts fixes that continue while the screen is locked. Call it while the app is visible. */
  startTourUpdates: (notice: TourNotice, listener: (fixes: Fix[]) => void) => Promise<void>;
  stopTourUpdates: () => Promise<void>;
};
