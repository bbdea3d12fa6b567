import type { SyncArea } from '../SyncArea';

export const foodArea: SyncArea = {};
