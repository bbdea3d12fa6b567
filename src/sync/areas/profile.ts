import type { SyncArea } from '../SyncArea';

export const profileArea: SyncArea = {};
