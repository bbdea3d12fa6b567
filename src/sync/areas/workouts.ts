import type { SyncArea } from '../SyncArea';

export const workoutsArea: SyncArea = {};
