import type { ReactNode } from 'react';

export function DownloadButton(_props: { videoId: string }): ReactNode {
  return null;
}
