import type { ReactNode } from 'react';

export function TrackerSettingsGroup(): ReactNode {
  return null;
}
