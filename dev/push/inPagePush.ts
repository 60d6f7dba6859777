import { t } from 'i18next';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { showToast } from '@/design-system';
import type { PushContent, PushService, PushSubject } from '@/services/push';

import { getSubjectKey } from './subjectKey';

const DELIVERY_INTERVAL_MS = 1000;

type ScheduledPush = { subject: PushSubject; content: PushContent; dueAtMs: number };

/** Persisted, because a phone keeps its scheduled notifications while the app is closed. */
export const pushSchedule = createStore<{ entries: ScheduledPush[] }>()(
  persist((): { entries: ScheduledPush[] } => ({ entries: [] }), { name: 'dev-push' }),
);

const listeners = new Set<(subject: PushSubject) => void>();

/** Shows, as toasts, the notifications that are due by `timeMs`. */
export function deliverDuePushes(timeMs: number): void {
  const { entries } = pushSchedule.getState();
  const dueEntries = entries.filter(({ dueAtMs }) => dueAtMs <= timeMs);
  if (dueEntries.length === 0) return;
  pushSchedule.setState({ entries: entries.filter((entry) => !dueEntries.includes(entry)) });
  for (const { subject, content } of dueEntries) {
    showToast(`${content.title}\n${content.body}`, {
      tone: 'info',
      action: {
        label: t('notifications:open'),
        onPress: () => listeners.forEach((listener) => listener(subject)),
      },
    });
  }
}

/** `PushService` for the browser. */
export const inPagePush: PushService = {
  async register() {
    setInterval(() => deliverDuePushes(Date.now()), DELIVERY_INTERVAL_MS);
  },
  onMessage(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  async schedule(subject, content) {
    const entries = pushSchedule
      .getState()
      .entries.filter((entry) => getSubjectKey(entry.subject) !== getSubjectKey(subject));
    if (content) entries.push({ subject, content, dueAtMs: Date.now() + content.delaySec * 1000 });
    pushSchedule.setState({ entries });
  },
};
