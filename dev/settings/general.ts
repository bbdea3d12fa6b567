import type { DevSetting } from '../DevSettings';

const HOUR_MS = 3_600_000;

export const clockOffsetSetting: DevSetting<number> = {
  key: 'clockOffsetMs',
  title: 'Clock offset',
  defaultValue: 0,
  options: [
    { label: 'None', value: 0 },
    ...[2, 16].map((hours) => ({ label: `+${hours} h`, value: hours * HOUR_MS })),
    ...[1, 2, 3, 7, 14, 31].map((days) => ({ label: `+${days} d`, value: days * 24 * HOUR_MS })),
  ],
};

export const permissionSetting: DevSetting<'granted' | 'denied'> = {
  key: 'permissionAnswer',
  title: 'Permission answer',
  defaultValue: 'granted',
  options: [
    { label: 'Allow', value: 'granted' },
    { label: 'Deny', value: 'denied' },
  ],
};

export const networkSetting: DevSetting<boolean> = {
  key: 'isOnline',
  title: 'Network (preview only)',
  defaultValue: true,
  options: [
    { label: 'Online', value: true },
    { label: 'Airplane mode', value: false },
  ],
};
