import type { NotificationPermission, Notifier } from '@/services/notifier';

export interface ScheduledNotification {
  id: string;
  time: Date;
  text: string;
}

export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'undetermined';
  /** What the user answers when asked. */
  permissionAnswer: NotificationPermission = 'granted';
  scheduled: ScheduledNotification[] = [];
  private nextId = 1;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.permission = this.permissionAnswer;
    return this.permission;
  }

  async scheduleAt(time: Date, text: string): Promise<string> {
    const id = String(this.nextId++);
    this.scheduled.push({ id, time, text });
    return id;
  }

  async cancel(id: string): Promise<void> {
    this.scheduled = this.scheduled.filter((notification) => notification.id !== id);
  }

  /** Removes and returns the oldest scheduled notification. */
  fireNotification(): ScheduledNotification | undefined {
    return this.scheduled.shift();
  }
}
