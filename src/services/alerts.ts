/** What opening an alert leads to. `stopId` is set when it offers a stop. */
export type AlertTarget = { experienceId: string; stopId?: string };

export type Alert = { title: string; body: string; actionLabel: string; target: AlertTarget };

/** `isActionPressed` is false when the alert's body was tapped instead of its button. */
export type AlertResponse = AlertTarget & { isActionPressed: boolean };

/** Local notifications about the tour in progress. A new alert replaces the one before it. */
export type AlertService = {
  /** `channelName` is shown in Android's notification settings. */
  requestPermission: (channelName: string) => Promise<void>;
  vibrate: () => void;
  /** Does nothing while the app is on screen. */
  show: (alert: Alert) => Promise<void>;
  dismiss: () => Promise<void>;
  /** Posts `text` for a screen reader to read. It replaces earlier guidance, but no alert. */
  showGuidance: (text: string) => Promise<void>;
  dismissGuidance: () => Promise<void>;
  /** Also reports the alert that launched the app. Returns the function that unsubscribes. */
  onResponse: (listener: (response: AlertResponse) => void) => () => void;
};
