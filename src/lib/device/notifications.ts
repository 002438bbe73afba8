/** `requestable`: the system prompt can be shown. `blocked`: only the phone's settings can allow it. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

/** Repeating triggers use local time. `weekday` runs from 0 (Sunday) to 6, like `Date.getDay`. */
export type NotificationTrigger =
  | {type: 'daily'; hour: number; minute: number}
  | {type: 'weekly'; weekday: number; hour: number; minute: number}
  | {type: 'date'; time: number};

export interface LocalNotification {
  title: string;
  body: string;
  trigger: NotificationTrigger;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is `requestable`. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** A `date` trigger must be in the future. */
  schedule(notification: LocalNotification): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports, once, a tap that happened with no subscriber, such as the one that launched the app. */
  subscribeToTaps(listener: () => void): () => void;
}
