import type { ReactNode } from 'react';

export function LibrarySection(): ReactNode {
  return null;
}
