import type { SyncArea } from '../SyncArea';

export const walksArea: SyncArea = {};
