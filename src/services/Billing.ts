import type { Observable } from 'rxjs';

export interface StoreProduct {
  id: string;
  /** The price in the store account's currency, formatted by the store. */
  displayPrice: string;
  /** The renewal period of a subscription. */
  period?: 'month';
}

/** What the store binds to a purchase, and repeats in each of its events. */
export interface PurchaseTarget {
  userId: string;
  /** Packages of one price tier share their products, so the product does not identify the package. */
  packageId?: string;
}

export interface PurchaseEvent {
  /** Unique per transaction and event type. */
  id: string;
  /** The member who started the purchase. */
  userId: string;
  /** The signed event. Only the server reads it. */
  token: string;
}

export type PurchaseResult =
  { status: 'confirmed'; event: PurchaseEvent } | { status: 'pending' | 'cancelled' | 'failed' };

/** The phone's app store. Nothing that it returns grants access: the server verifies every event. */
export interface Billing {
  /** Resolves to an empty list when this phone has no store. Rejects when the store cannot be reached. */
  getProducts(): Promise<StoreProduct[]>;
  /** Shows the store's sheet. A pending purchase arrives later through `unfinishedEvents$`. */
  purchase(productId: string, target: PurchaseTarget): Promise<PurchaseResult>;
  /** Returns the store account's events for subscriptions and packages. It may prompt for sign-in. */
  restore(): Promise<PurchaseEvent[]>;
  /** Returns the latest event of the store account's subscription, without prompting. */
  getEntitlement(): Promise<PurchaseEvent | null>;
  /** Emits every event that has not been finished, again for each subscriber and after each launch. */
  unfinishedEvents$: Observable<PurchaseEvent>;
  /** Tells the store that the server has acknowledged the event. It is idempotent. */
  finishEvent(eventId: string): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
}
