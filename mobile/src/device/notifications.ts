/** `blocked` means that the system no longer shows its prompt, so only the settings app can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocalNotification {
  title: string;
  body: string;
  bookingId: string;
  deliverAt: Date;
}

export interface NotificationsDevice {
  getPermission: () => Promise<NotificationPermission>;
  /** `channelName` labels the notifications in Android's settings. */
  requestPermission: (channelName: string) => Promise<NotificationPermission>;
  openSettings: () => Promise<void>;
  /** Replaces every scheduled notification. */
  setSchedule: (notifications: LocalNotification[], channelName: string) => Promise<void>;
  clearAll: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (bookingId: string) => void) => () => void;
}
