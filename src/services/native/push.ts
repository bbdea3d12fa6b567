import { NEVER } from 'rxjs';

import type { Push } from '../Push';

export function createPush(): Push {
  return { register: async () => false, schedule: async () => {}, cancel: async () => {}, opened$: NEVER };
}
