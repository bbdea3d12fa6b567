import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createId } from '@/utils/ids';

import type { KeepAwake } from '../KeepAwake';

export const keepAwake: KeepAwake = {
  activate() {
    const tag = createId();
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
};
