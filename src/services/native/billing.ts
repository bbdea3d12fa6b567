import type { Billing } from '../Billing';

export function createBilling(): Billing {
  return {};
}
