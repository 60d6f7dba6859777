import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

import { subscribeToResponses } from '@/services/phone/notificationResponses';
import { pushSubjectSchema, type PushService, type PushSubject } from '@/services/push';

import { getSubjectKey } from './subjectKey';

const CHANNEL_ID = 'reminders';

/** Undefined for a notification that is not push, such as an arrival alert. */
function readSubject({ request }: Notifications.Notification): PushSubject | undefined {
  return pushSubjectSchema.safeParse(request.content.data).data;
}

/** `PushService` as on-device notifications, for a development build on a phone. */
export const localPush: PushService = {
  async register() {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const isPush = readSubject(notification) !== undefined;
        return {
          shouldShowBanner: isPush,
          shouldShowList: isPush,
          shouldPlaySound: false,
          shouldSetBadge: false,
        };
      },
    });
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('notifications:channel'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  },

  onMessage: (listener) =>
    subscribeToResponses(({ notification }) => readSubject(notification), listener),

  async schedule(subject, content) {
    const identifier = getSubjectKey(subject);
    if (!content) return Notifications.cancelScheduledNotificationAsync(identifier);
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title: content.title, body: content.body, data: subject },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // iOS rejects an interval of 0.
        seconds: Math.max(1, content.delaySec),
        channelId: CHANNEL_ID,
      },
    });
  },
};
