import type { PurchaseResult } from '@/services/Billing';

import type { DevSetting } from '../DevSettings';

export const purchaseOutcomeSetting: DevSetting<PurchaseResult['status']> = {
  key: 'purchaseOutcome',
  title: 'Purchase outcome',
  defaultValue: 'confirmed',
  options: [
    { label: 'Confirm', value: 'confirmed' },
    { label: 'Cancel', value: 'cancelled' },
    { label: 'Fail', value: 'failed' },
    { label: 'Await approval', value: 'pending' },
  ],
};

export const storeAvailabilitySetting: DevSetting<boolean> = {
  key: 'isStoreAvailable',
  title: 'Store',
  defaultValue: true,
  options: [
    { label: 'Available', value: true },
    { label: 'Unavailable', value: false },
  ],
};
