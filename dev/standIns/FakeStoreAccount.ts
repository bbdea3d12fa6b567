import { addDays } from 'date-fns/addDays';

import type { PurchaseEvent, PurchaseTarget } from '@/services/Billing';
import { createId } from '@/utils/ids';

import type { DevContext } from '../DevContext';

export const SUBSCRIPTION_PRODUCT_ID = 'premium_monthly';
const SUBSCRIPTION_PERIOD_DAYS = 30;

export interface Order extends PurchaseTarget {
  productId: string;
}

export interface EventClaims extends Order {
  type: 'purchase' | 'renewal' | 'expiry' | 'refund';
  transactionId: string;
  originalTransactionId: string;
  expiresAt?: string;
}

export interface HistoryEntry {
  claims: EventClaims;
  event: PurchaseEvent;
  isFinished: boolean;
}

// Kept as dev settings, so that a test can sign a second phone in to the same store account.
const historySetting = { key: 'storeHistory', defaultValue: [] as HistoryEntry[] };
const pendingOrdersSetting = { key: 'pendingStoreOrders', defaultValue: [] as Order[] };

/** One phone's account with the fake store. The dev server holds the key and signs its events. */
export class FakeStoreAccount {
  constructor(private readonly context: DevContext) {}

  listHistory(): HistoryEntry[] {
    return this.context.settings.get(historySetting);
  }

  findLatestSubscriptionEntry(): HistoryEntry | undefined {
    return this.listHistory()
      .filter(({ claims }) => claims.productId === SUBSCRIPTION_PRODUCT_ID)
      .at(-1);
  }

  confirmOrder(order: Order): Promise<PurchaseEvent> {
    const transactionId = createId();
    return this.addEvent({
      ...order,
      type: 'purchase',
      transactionId,
      originalTransactionId: transactionId,
      expiresAt: order.productId === SUBSCRIPTION_PRODUCT_ID ? this.calculatePeriodEnd() : undefined,
    });
  }

  deferOrder(order: Order): Promise<void> {
    const { settings } = this.context;
    return settings.set(pendingOrdersSetting.key, [...settings.get(pendingOrdersSetting), order]);
  }

  async approvePendingOrders(): Promise<void> {
    const orders = this.context.settings.get(pendingOrdersSetting);
    await this.context.settings.set(pendingOrdersSetting.key, []);
    for (const order of orders) await this.confirmOrder(order);
  }

  async renewSubscription(): Promise<void> {
    const claims = this.findLatestSubscriptionEntry()?.claims;
    if (!claims) return;
    const expiresAt = this.calculatePeriodEnd(claims.expiresAt);
    await this.addEvent({ ...claims, type: 'renewal', transactionId: createId(), expiresAt });
  }

  async expireSubscription(): Promise<void> {
    const periods = this.listHistory().filter(({ claims }) => claims.expiresAt && claims.type !== 'expiry');
    const expiresAt = this.context.clock.now().toISOString();
    for (const { claims } of periods) await this.addEvent({ ...claims, type: 'expiry', expiresAt });
  }

  async refundLatestTransaction(): Promise<void> {
    const claims = this.listHistory().at(-1)?.claims;
    if (claims) await this.addEvent({ ...claims, type: 'refund' });
  }

  finishEvent(eventId: string): Promise<void> {
    return this.context.settings.set(
      historySetting.key,
      this.listHistory().map((entry) =>
        entry.event.id === eventId ? { ...entry, isFinished: true } : entry,
      ),
    );
  }

  private calculatePeriodEnd(periodStart: Date | string = this.context.clock.now()): string {
    return addDays(periodStart, SUBSCRIPTION_PERIOD_DAYS).toISOString();
  }

  private async addEvent(claims: EventClaims): Promise<PurchaseEvent> {
    const { data } = await this.context.http.post<{ token: string }>('/dev/store/sign', claims);
    const event = { id: `${claims.transactionId}/${claims.type}`, userId: claims.userId, token: data.token };
    await this.context.settings.set(historySetting.key, [
      ...this.listHistory(),
      { claims, event, isFinished: false },
    ]);
    return event;
  }
}
