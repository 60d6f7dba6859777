import type { HostInstance } from 'react-native';

export type DeviceService = {
  /** Opens this app's page in the system settings. */
  openSettings: () => void;
  isScreenReaderEnabled: () => boolean;
  isInForeground: () => boolean;
  /**
   * Has the screen reader speak `text` after earlier announcements, and resolves once it has.
   * Without a screen reader, or in the background, it speaks nothing and resolves at once.
   */
  announce: (text: string) => Promise<void>;
  /** Moves the screen reader's focus to `view`. Does nothing without one, or if `view` is unmounted. */
  focusView: (view: HostInstance) => void;
};
