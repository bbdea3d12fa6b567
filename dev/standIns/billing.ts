import { distinct, filter, map, mergeMap } from 'rxjs';

import type { Billing, StoreProduct } from '@/services/Billing';

import type { DevContext } from '../DevContext';
import { FakeStoreAccount, SUBSCRIPTION_PRODUCT_ID } from './FakeStoreAccount';
import { purchaseOutcomeSetting, storeAvailabilitySetting } from '../settings/billing';
import { networkSetting } from '../settings/general';

const PRODUCTS: StoreProduct[] = [
  { id: SUBSCRIPTION_PRODUCT_ID, displayPrice: '£9.99', period: 'month' },
  { id: 'points_100', displayPrice: '£0.99' },
  { id: 'points_300', displayPrice: '£2.49' },
  { id: 'points_700', displayPrice: '£4.99' },
  { id: 'package_small', displayPrice: '£4.99' },
  { id: 'package_small_discount', displayPrice: '£2.99' },
  { id: 'package_medium', displayPrice: '£7.99' },
  { id: 'package_medium_discount', displayPrice: '£4.99' },
  { id: 'package_large', displayPrice: '£11.99' },
  { id: 'package_large_discount', displayPrice: '£6.99' },
];

export function createBillingStandIn(context: DevContext): Billing {
  const { calls, settings } = context;
  const account = new FakeStoreAccount(context);

  return {
    async getProducts() {
      if (!settings.get(storeAvailabilitySetting)) return [];
      if (!settings.get(networkSetting)) throw new Error('The fake store is unreachable in airplane mode');
      return PRODUCTS;
    },
    async purchase(productId, target) {
      const order = { productId, ...target };
      calls.push({ name: 'billing.purchase', argument: order });
      const status = settings.get(purchaseOutcomeSetting);
      if (status === 'confirmed') return { status, event: await account.confirmOrder(order) };
      if (status === 'pending') await account.deferOrder(order);
      return { status };
    },
    restore: async () =>
      account
        .listHistory()
        .filter(({ claims }) => claims.productId === SUBSCRIPTION_PRODUCT_ID || claims.packageId)
        .map(({ event }) => event),
    getEntitlement: async () => account.findLatestSubscriptionEntry()?.event ?? null,
    unfinishedEvents$: settings.values$.pipe(
      mergeMap(() => account.listHistory()),
      filter(({ isFinished }) => !isFinished),
      map(({ event }) => event),
      distinct(({ id }) => id),
    ),
    finishEvent: (eventId) => account.finishEvent(eventId),
    async openSubscriptionManagement() {
      calls.push({ name: 'billing.openSubscriptionManagement' });
    },
  };
}
