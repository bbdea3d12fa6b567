import type { ReactNode } from 'react';

export function CalorieCard(): ReactNode {
  return null;
}
