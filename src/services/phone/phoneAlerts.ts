import * as Notifications from 'expo-notifications';
import { AppState, Vibration } from 'react-native';
import { z } from 'zod';

import type { AlertResponse, AlertService } from '../alerts';
import { subscribeToResponses } from './notificationResponses';

const CHANNEL_ID = 'tour';
const CATEGORY_ID = 'tour';
const ACTION_ID = 'accept';
const NOTIFICATION_ID = 'tourAlert';
const GUIDANCE_NOTIFICATION_ID = 'tourGuidance';

const targetSchema = z.object({ experienceId: z.string(), stopId: z.string().optional() });

function toAlertResponse({
  notification: { request },
  actionIdentifier,
}: Notifications.NotificationResponse): AlertResponse | null {
  if (request.identifier !== NOTIFICATION_ID) return null;
  return {
    ...targetSchema.parse(request.content.data),
    isActionPressed: actionIdentifier === ACTION_ID,
  };
}

export const phoneAlerts: AlertService = {
  async requestPermission(channelName) {
    // Android shows its permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
      sound: null,
    });
    await Notifications.requestPermissionsAsync();
  },
  // expo-haptics does nothing while the screen is locked.
  vibrate: () => Vibration.vibrate(),
  async show({ title, body, actionLabel, target }) {
    if (AppState.currentState === 'active') return;
    // The action opens the app, because the system may refuse to start playback in the background.
    await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
      { identifier: ACTION_ID, buttonTitle: actionLabel, options: { opensAppToForeground: true } },
    ]);
    await Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title, body, data: target, categoryIdentifier: CATEGORY_ID },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  dismiss: () => Notifications.dismissNotificationAsync(NOTIFICATION_ID),
  async showGuidance(text) {
    await Notifications.scheduleNotificationAsync({
      identifier: GUIDANCE_NOTIFICATION_ID,
      content: { body: text },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  dismissGuidance: () => Notifications.dismissNotificationAsync(GUIDANCE_NOTIFICATION_ID),
  onResponse: (listener) => subscribeToResponses(toAlertResponse, listener),
};
