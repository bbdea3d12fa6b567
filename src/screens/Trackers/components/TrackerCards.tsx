import type { ReactNode } from 'react';

export function TrackerCards(): ReactNode {
  return null;
}
