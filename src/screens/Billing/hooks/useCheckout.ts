import { useState } from 'react';

import { useJobs } from '@/hooks/useJobs';
import { useMember } from '@/session/hooks';
import { purchaseEventJob } from '@/sync/areas/billing';

import { buyProduct, type PurchaseOutcome, redeemPackage, restorePurchases } from '../purchaseFlows';
import { type StoreProducts, useStoreProducts } from './useStoreProducts';

export type CheckoutStatus = PurchaseOutcome | 'rejected' | 'restoring' | 'idle';

export interface Checkout {
  store: StoreProducts;
  status: CheckoutStatus;
  /** The id of the product being bought, or `redeem` or `restore`. */
  activeAction: string | null;
  /** False while a purchase is under way or unacknowledged, so that she cannot pay twice. */
  canBuy: boolean;
  buy: (productId: string, packageId?: string) => void;
  redeem: (packageId: string) => void;
  restore: () => void;
}

export function useCheckout(): Checkout {
  const member = useMember();
  const store = useStoreProducts();
  const jobs = useJobs(purchaseEventJob);
  const [activeAction, setActiveAction] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  const hasQueuedEvent = jobs.some((job) => !job.rejection);
  // Once the outbox holds the purchase's event, the job says what its status is.
  if (jobs.length > 0 && (outcome === 'queued' || (outcome === 'pending' && hasQueuedEvent)))
    setOutcome(null);

  const runAction = (action: string, runFlow: () => Promise<PurchaseOutcome>): void => {
    if (activeAction) return;
    setActiveAction(action);
    setOutcome(null);
    void runFlow().then((flowOutcome) => {
      if (flowOutcome === 'granted' || flowOutcome === 'restored') member.services.haptics.play('success');
      setOutcome(flowOutcome);
      setActiveAction(null);
    });
  };

  const getStatus = (): CheckoutStatus => {
    if (activeAction) return activeAction === 'restore' ? 'restoring' : 'idle';
    if (hasQueuedEvent) return 'queued';
    return outcome ?? (jobs.length > 0 ? 'rejected' : 'idle');
  };

  return {
    store,
    status: getStatus(),
    activeAction,
    canBuy: store.status === 'ready' && !activeAction && !hasQueuedEvent,
    buy: (productId, packageId) => runAction(productId, () => buyProduct(member, productId, packageId)),
    redeem: (packageId) => runAction('redeem', () => redeemPackage(member, packageId)),
    restore: () => runAction('restore', () => restorePurchases(member)),
  };
}
