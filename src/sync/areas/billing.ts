import type { SyncArea } from '../SyncArea';

export const billingArea: SyncArea = {};
