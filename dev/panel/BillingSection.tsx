import type { ReactNode } from 'react';

import type { DevContext } from '../DevContext';

export function BillingSection(_props: { context: DevContext }): ReactNode {
  return null;
}
