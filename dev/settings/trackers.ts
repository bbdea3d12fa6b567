import type { NotificationChannel } from '@/services/Push';

import type { DevSetting } from '../DevSettings';

export const healthStepsSetting: DevSetting<number> = {
  key: 'healthSteps',
  title: "Today's steps in the health store (preview only)",
  defaultValue: 6240,
  options: [
    { label: 'No data', value: 0 },
    { label: '6,240', value: 6240 },
    { label: '9,000', value: 9000 },
  ],
};

export const pedometerStepsSetting: DevSetting<number> = {
  key: 'pedometerSteps',
  title: 'Pedometer total, as on Android (preview only)',
  defaultValue: 0,
  options: [0, 500, 1200, 3000].map((value) => ({ label: String(value), value })),
};

/** The push stand-in delivers the tap and resets this. A value stored before a launch is a cold start. */
export const tappedNotificationSetting: DevSetting<NotificationChannel | null> = {
  key: 'tappedNotification',
  title: 'Tap a notification (preview only)',
  defaultValue: null,
  options: [
    { label: 'Water', value: 'water' },
    { label: 'Fasting', value: 'fasting' },
    { label: 'Live Q&A', value: 'live' },
  ],
};

/** The scheduler stand-in runs the task, then resets this. */
export const backgroundRunSetting: DevSetting<boolean> = {
  key: 'isBackgroundTaskRunning',
  title: 'Background task (preview only)',
  defaultValue: false,
  options: [{ label: 'Run now', value: true }],
};
