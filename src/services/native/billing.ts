import { Linking, Platform } from 'react-native';
import { EMPTY } from 'rxjs';

import type { Billing } from '../Billing';

const SUBSCRIPTION_MANAGEMENT_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

/** The app links no billing library, so this adapter reports that the store is unavailable. */
export function createBilling(): Billing {
  return {
    getProducts: async () => [],
    purchase: async () => ({ status: 'failed' }),
    restore: async () => [],
    getEntitlement: async () => null,
    unfinishedEvents$: EMPTY,
    finishEvent: async () => undefined,
    openSubscriptionManagement: () => Linking.openURL(SUBSCRIPTION_MANAGEMENT_URL),
  };
}
