import type { ReactNode } from 'react';

export function FoodScreen(): ReactNode {
  return null;
}
