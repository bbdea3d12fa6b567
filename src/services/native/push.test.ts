import notifee, { type Event, EventType } from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';
import { firstValueFrom } from 'rxjs';

import { createPush } from './push';

// Only the native module is replaced, so notifee's own validation runs on every call.
jest.mock('@notifee/react-native', () => {
  const { NativeModules: modules, Platform: platform } = jest.requireActual('react-native');
  platform.OS = 'android';
  modules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
    requestPermission: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const NOTIFICATION = { id: 'water-1', channel: 'water', title: 'Title', body: 'Body' } as const;

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

it.each([
  { authorizationStatus: 1, expected: true },
  { authorizationStatus: 0, expected: false },
])(
  'creates the channels and returns $expected for status $authorizationStatus',
  async ({ authorizationStatus, expected }) => {
    nativeModule.requestPermission.mockResolvedValue({ authorizationStatus, android: {} });

    expect(await createPush().register()).toBe(expected);
    expect(nativeModule.createChannel.mock.calls).toMatchObject([
      [{ id: 'water' }],
      [{ id: 'fasting' }],
      [{ id: 'live' }],
    ]);
  },
);

it('schedules a one-shot inexact alarm that opens the app', async () => {
  const at = new Date(Date.now() + 3_600_000);

  await createPush().schedule({ ...NOTIFICATION, at });

  expect(nativeModule.createTriggerNotification.mock.lastCall).toMatchObject([
    {
      id: 'water-1',
      title: 'Title',
      body: 'Body',
      data: { channel: 'water' },
      android: {
        channelId: 'water',
        smallIcon: 'notification_icon',
        pressAction: { id: 'default', launchActivity: 'default' },
      },
    },
    // Type 1 is SET_AND_ALLOW_WHILE_IDLE.
    { timestamp: at.getTime(), repeatFrequency: -1, alarmManager: { type: 1 } },
  ]);
});

it('skips a time that has passed', async () => {
  await createPush().schedule({ ...NOTIFICATION, at: new Date(0) });

  expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
});

it('cancels only the given triggers', async () => {
  await createPush().cancel(['water-1']);

  expect(nativeModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['water-1']);
});

it('delivers the tap that launched the app on Android', async () => {
  nativeModule.getInitialNotification.mockResolvedValueOnce({
    notification: { data: { channel: 'fasting' } },
  });

  expect(await firstValueFrom(createPush().opened$)).toBe('fasting');
});

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'keeps a tap from %s for the first subscriber only',
  (method) => {
    Platform.OS = 'ios';
    const addHandler = jest.spyOn(notifee, method);
    const { opened$ } = createPush();
    const [handleEvent] = addHandler.mock.lastCall!;
    const createEvent = (type: EventType, channel: string): Event => ({
      type,
      detail: { notification: { data: { channel } } },
    });
    handleEvent(createEvent(EventType.PRESS, 'live'));
    handleEvent(createEvent(EventType.DELIVERED, 'water'));
    const channels: string[] = [];

    opened$.subscribe((channel) => channels.push(channel)).unsubscribe();
    opened$.subscribe((channel) => channels.push(channel)).unsubscribe();

    expect(channels).toEqual(['live']);
  },
);
