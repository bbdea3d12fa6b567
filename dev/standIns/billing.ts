import type { Billing } from '@/services/Billing';

import type { DevContext } from '../DevContext';

export function createBillingStandIn(_context: DevContext): Billing {
  return {};
}
