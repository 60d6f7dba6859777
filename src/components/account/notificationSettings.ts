import type { Services } from '@/services/services';

export type NotificationSetting =
  'notifyOnArrival' | 'notifyOnDownloadUpdate' | 'notifyOnUnfinishedWalk';

/** The switches that have an effect in this build. Arrival alerts need no `PushService`. */
export function listNotificationSettings({ push }: Pick<Services, 'push'>): NotificationSetting[] {
  return push
    ? ['notifyOnArrival', 'notifyOnDownloadUpdate', 'notifyOnUnfinishedWalk']
    : ['notifyOnArrival'];
}
