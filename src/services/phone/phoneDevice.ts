import { openSettings } from 'expo-linking';
import { AccessibilityInfo, AppState } from 'react-native';

import type { DeviceService } from '../device';

/** Android does not report the end of an announcement, so its length is estimated. */
const SPEECH_MS_PER_CHARACTER = 70;

function waitForAnnouncement(text: string): Promise<void> {
  return new Promise((resolve) => {
    function finishWaiting(): void {
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.remove());
      resolve();
    }
    const timer = setTimeout(finishWaiting, text.length * SPEECH_MS_PER_CHARACTER);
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
  function setScreenReaderEnabled(isEnabled: boolean): void {
    isScreenReaderEnabled = isEnabled;
  }
  void AccessibilityInfo.isScreenReaderEnabled().then(setScreenReaderEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReaderEnabled);

  return {
    openSettings: () => void openSettings(),
    isScreenReaderEnabled: () => isScreenReaderEnabled,
    async announce(text) {
      if (!isScreenReaderEnabled || AppState.currentState !== 'active') return;
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
      await waitForAnnouncement(text);
    },
    focusView(view) {
      if (isScreenReaderEnabled) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
    },
  };
}
