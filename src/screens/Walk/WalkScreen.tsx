import type { ReactNode } from 'react';

export function WalkScreen(): ReactNode {
  return null;
}
