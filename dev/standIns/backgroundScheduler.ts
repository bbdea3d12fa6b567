import { filter } from 'rxjs';

import type { BackgroundScheduler } from '@/services/BackgroundScheduler';

import type { DevContext } from '../DevContext';
import { observeSetting } from './standInState';
import { backgroundRunSetting } from '../settings/trackers';

export function createBackgroundSchedulerStandIn(context: DevContext): BackgroundScheduler {
  const { calls, settings } = context;
  return {
    defineTask(run) {
      observeSetting(context, backgroundRunSetting)
        .pipe(filter(Boolean))
        .subscribe(async () => {
          calls.push({ name: 'backgroundScheduler.finishTask', argument: await run() });
          await settings.set(backgroundRunSetting.key, false);
        });
    },
    enable: async () => void calls.push({ name: 'backgroundScheduler.enable' }),
    disable: async () => void calls.push({ name: 'backgroundScheduler.disable' }),
  };
}
