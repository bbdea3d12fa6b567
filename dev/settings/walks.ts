import type { DevSetting } from '../DevSettings';

export type ReplayTrackName = 'parkLoop' | 'riverside' | 'signalGap';

export const replayTrackSetting: DevSetting<ReplayTrackName> = {
  key: 'walkTrack',
  title: 'Track to replay (preview only)',
  defaultValue: 'parkLoop',
  options: [
    { label: 'Park loop', value: 'parkLoop' },
    { label: 'Out and back', value: 'riverside' },
    { label: 'Loop with signal loss', value: 'signalGap' },
  ],
};

export const replaySpeedSetting: DevSetting<number> = {
  key: 'walkReplaySpeed',
  title: 'Replay speed (moves the clock)',
  defaultValue: 10,
  options: [1, 10, 60].map((value) => ({ label: `×${value}`, value })),
};

export const replayStopSetting: DevSetting<number> = {
  key: 'walkStopFraction',
  title: 'Stand still at',
  defaultValue: 1,
  options: [
    { label: 'A third', value: 0.33 },
    { label: 'Halfway', value: 0.5 },
    { label: 'The end', value: 1 },
  ],
};
