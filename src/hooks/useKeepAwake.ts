import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Keeps the screen on while the component is mounted and `isActive`. */
export function useKeepAwake(isActive = true): void {
  const { keepAwake } = useServices();
  useEffect(() => (isActive ? keepAwake.activate() : undefined), [keepAwake, isActive]);
}
