import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { BehaviorSubject, defer, filter, tap } from 'rxjs';

import { colors } from '@/constants/colors';
import { i18next } from '@/locales';

import type { LocalNotification, NotificationChannel, Push } from '../Push';

const CHANNELS: NotificationChannel[] = ['water', 'fasting', 'live'];
// The drawable that plugins/withNotificationIcon.js adds.
const SMALL_ICON = 'notification_icon';

const isAuthorized = ({ authorizationStatus }: NotificationSettings): boolean =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

function createChannel(id: NotificationChannel): Promise<string> {
  return notifee.createChannel({
    id,
    name: i18next.t(`trackers.channels.${id}`),
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
}

async function register(): Promise<boolean> {
  await Promise.all(CHANNELS.map(createChannel));
  return isAuthorized(await notifee.requestPermission());
}

async function schedule({ id, channel, title, body, at }: LocalNotification): Promise<void> {
  // Android 12 and earlier grant the permission at install, so `register` may never have run on this phone.
  await createChannel(channel);
  // notifee throws on a timestamp that has passed by the system's clock.
  if (at.getTime() <= Date.now()) return;
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { channel },
      android: {
        channelId: channel,
        smallIcon: SMALL_ICON,
        color: colors.primary,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default', threadId: channel },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at.getTime(),
      // An exact alarm needs a special permission, without which it is dropped silently.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export function createPush(): Push {
  const unhandledTap$ = new BehaviorSubject<NotificationChannel | undefined>(undefined);
  const recordTap = (notification?: Notification): void =>
    unhandledTap$.next(CHANNELS.find((channel) => channel === notification?.data?.channel));
  const handleEvent = async ({ type, detail }: Event): Promise<void> => {
    if (type === EventType.PRESS) recordTap(detail.notification);
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    register,
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    openSettings: () => Linking.openSettings(),
    schedule,
    cancel: (ids) => notifee.cancelTriggerNotifications(ids),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    opened$: defer(() => {
      // iOS delivers the tap that launched the app as an event.
      if (Platform.OS === 'android') {
        void notifee.getInitialNotification().then((initial) => initial && recordTap(initial.notification));
      }
      return unhandledTap$.pipe(
        filter((channel) => channel !== undefined),
        tap(() => unhandledTap$.next(undefined)),
      );
    }),
  };
}
