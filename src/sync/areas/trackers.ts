import type { SyncArea } from '../SyncArea';

export const trackersArea: SyncArea = {};
