import { createStore } from 'zustand/vanilla';

import type { Alert, AlertResponse, AlertService } from '@/services/alerts';

import { lastAnnouncement } from './browserDevice';

/** The alert that a locked phone would be showing. The dev panel displays it. */
export const shownAlert = createStore<Alert | null>(() => null);

const responseListeners = new Set<(response: AlertResponse) => void>();

export function pressAlertAction({ target }: Alert): void {
  shownAlert.setState(null, true);
  responseListeners.forEach((listener) => listener({ ...target, isActionPressed: true }));
}

export const browserAlerts: AlertService = {
  requestPermission: () => Promise.resolve(),
  vibrate: () => void navigator.vibrate?.(300),
  show: async (alert) => shownAlert.setState(alert, true),
  dismiss: async () => shownAlert.setState(null, true),
  showGuidance: async (text) => lastAnnouncement.setState(text),
  dismissGuidance: async () => lastAnnouncement.setState(''),
  onResponse(listener) {
    responseListeners.add(listener);
    return () => void responseListeners.delete(listener);
  },
};
