import * as Notifications from 'expo-notifications';

/**
 * Reports each opened notification that `parseResponse` recognises, starting with the one that
 * launched the app. Returns the function that unsubscribes.
 */
export function subscribeToResponses<Value>(
  parseResponse: (response: Notifications.NotificationResponse) => Value | null | undefined,
  listener: (value: Value) => void,
): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const value = response && parseResponse(response);
    if (!value) return;
    Notifications.clearLastNotificationResponse();
    listener(value);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
