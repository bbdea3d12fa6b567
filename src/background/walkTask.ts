import type { Services } from '@/services/Services';

export function registerWalkTask(_services: Services): void {}
