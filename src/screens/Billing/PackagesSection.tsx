import type { ReactNode } from 'react';

export function PackagesSection(): ReactNode {
  return null;
}
