import type { ReactNode } from 'react';

export function PlanCard(): ReactNode {
  return null;
}
