import type { ReactNode } from 'react';

export function WalkBannerLayout({ children }: { children: ReactNode }): ReactNode {
  return children;
}
