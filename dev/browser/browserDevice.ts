import { createStore } from 'zustand/vanilla';

import { showToast } from '@/design-system';
import type { DeviceService } from '@/services/device';

import { devSettings } from './devSettings';
import { closeSheetsOnEscape } from './focusBehaviour';

/** What a screen reader last said. The dev panel displays it. */
export const lastAnnouncement = createStore(() => '');

export function createBrowserDevice(): DeviceService {
  const liveRegion = document.createElement('div');
  liveRegion.role = 'log';
  liveRegion.className = 'dev-announcements';
  document.body.append(liveRegion);
  closeSheetsOnEscape();

  return {
    openSettings() {
      showToast(
        'A phone opens its Settings here. In the browser, use the dev panel or the site settings.',
        { tone: 'info' },
      );
    },
    isScreenReaderEnabled: () => devSettings.getState().isScreenReaderEnabled,
    isInForeground: () => document.visibilityState === 'visible',
    async announce(text) {
      if (!devSettings.getState().isScreenReaderEnabled) return;
      const line = document.createElement('p');
      line.textContent = text;
      liveRegion.append(line);
      lastAnnouncement.setState(text);
    },
    focusView(view) {
      if (!devSettings.getState().isScreenReaderEnabled || !(view instanceof HTMLElement)) return;
      if (view.tabIndex < 0) view.tabIndex = -1;
      view.focus({ preventScroll: true });
    },
  };
}
