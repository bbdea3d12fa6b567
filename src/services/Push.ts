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
  schedule(notification: LocalNotification): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** Emits the channel of each notification that she taps. */
  opened$: Observable<NotificationChannel>;
}
