import type { ReactNode } from 'react';

import type { DevContext } from '../DevContext';
import { SettingChips } from './SettingChips';
import { replaySpeedSetting, replayStopSetting, replayTrackSetting } from '../settings/walks';

export function WalksSection({ context: { settings } }: { context: DevContext }): ReactNode {
  return (
    <>
      <SettingChips settings={settings} setting={replayTrackSetting} />
      <SettingChips settings={settings} setting={replaySpeedSetting} />
      <SettingChips settings={settings} setting={replayStopSetting} />
    </>
  );
}
