export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Returns an id for `cancel`. Replaces a notification that an earlier launch left scheduled. */
  scheduleAt(time: Date, text: string): Promise<string>;
  cancel(id: string): Promise<void>;
}
