import type { ReactNode } from 'react';

import type { DevContext } from '../DevContext';
import { SettingChips } from './SettingChips';
import {
  backgroundRunSetting,
  healthStepsSetting,
  pedometerStepsSetting,
  tappedNotificationSetting,
} from '../settings/trackers';

export function TrackersSection({ context: { settings } }: { context: DevContext }): ReactNode {
  return (
    <>
      <SettingChips settings={settings} setting={healthStepsSetting} />
      <SettingChips settings={settings} setting={pedometerStepsSetting} />
      <SettingChips settings={settings} setting={tappedNotificationSetting} />
      <SettingChips settings={settings} setting={backgroundRunSetting} />
    </>
  );
}
