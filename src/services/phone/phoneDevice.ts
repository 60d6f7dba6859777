import { openSettings } from 'expo-linking';
import { AccessibilityInfo, AppState } from 'react-native';

import type { DeviceService } from '../device';

/** Android does not report the end of an announcement, so its length is estimated. */
const SPEECH_MS_PER_CHARACTER = 70;

function isInForeground(): boolean {
  return AppState.currentState === 'active';
}

function waitForAnnouncement(text: string, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    function finishWaiting(): void {
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.remove());
      resolve();
    }
    const timer = setTimeout(finishWaiting, timeoutMs);
    const subscriptions = [
      AccessibilityInfo.addEventListener('announcementFinished', ({ announcement }) => {
        if (announcement === text) finishWaiting();
      }),
      // Android freezes `timer` in the background.
      AppState.addEventListener('change', finishWaiting),
    ];
  });
}

export function createPhoneDevice(): DeviceService {
  let isScreenReaderEnabled = false;
  /** When the last queued announcement is estimated to end. */
  let speechEndMs = 0;
  function setScreenReaderEnabled(isEnabled: boolean): void {
    isScreenReaderEnabled = isEnabled;
  }
  void AccessibilityInfo.isScreenReaderEnabled().then(setScreenReaderEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReaderEnabled);

  return {
    openSettings: () => void openSettings(),
    isScreenReaderEnabled: () => isScreenReaderEnabled,
    isInForeground,
    async announce(text) {
      if (!isScreenReaderEnabled || !isInForeground()) return;
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
      const nowMs = Date.now();
      speechEndMs = Math.max(nowMs, speechEndMs) + text.length * SPEECH_MS_PER_CHARACTER;
      await waitForAnnouncement(text, speechEndMs - nowMs);
    },
    focusView(view) {
      // React Native reports an error for an unmounted view, such as a row that its sheet deleted.
      if (isScreenReaderEnabled && view.isConnected)
        AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
    },
  };
}
