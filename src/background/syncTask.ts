import type { Services } from '@/services/Services';

export function registerSyncTask(_services: Services): void {}
