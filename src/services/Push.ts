import type { Observable } from 'rxjs';

export type NotificationChannel = 'water' | 'fasting' | 'live';

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  at: Date;
}

export interface Push {
  /** Asks for permission and creates the Android channels. Returns whether it is granted. */
  register(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Opens the system settings in which she can allow notifications. */
  openSettings(): Promise<void>;
  /** Does nothing when `notification.at` has passed. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Emits the channel of each notification that she taps. An earlier tap waits for the one subscriber. */
  opened$: Observable<NotificationChannel>;
}
