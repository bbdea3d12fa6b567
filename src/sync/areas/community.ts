import type { SyncArea } from '../SyncArea';

export const communityArea: SyncArea = {};
