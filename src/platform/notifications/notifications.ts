/** `undetermined` means that the system's prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface ScheduledNotification extends LocalNotification {
  showAtMs: number;
}

/** Notifications that the device itself raises. The app never asks for a push token. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Sets the name under which Android's settings list the notifications. Call it before the other methods. */
  setChannelName(name: string): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** The system shows them even when the app is not running. */
  replaceScheduledNotifications(notifications: ScheduledNotification[]): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
