import type { HostInstance } from 'react-native';

export type DeviceService = {
  /** Opens this app's page in the system settings. */
  openSettings: () => void;
  isScreenReaderEnabled: () => boolean;
  /** Has the screen reader speak `text`, and resolves once it has. Resolves at once without one. */
  announce: (text: string) => Promise<void>;
  /** Moves the screen reader's focus to `view`. Does nothing without one. */
  focusView: (view: HostInstance) => void;
};
