import { NEVER } from 'rxjs';

import type { Push } from '@/services/Push';

import type { DevContext } from '../DevContext';

export function createPushStandIn(_context: DevContext): Push {
  return { register: async () => false, schedule: async () => {}, cancel: async () => {}, opened$: NEVER };
}
