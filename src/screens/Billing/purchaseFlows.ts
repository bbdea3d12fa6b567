import { toApiError } from '@/api/apiError';
import { api } from '@/api/generated';
import type { Member } from '@/session/Member';
import { deliverPurchaseEvent, queuePurchaseEvent } from '@/sync/areas/billing';

/** `queued` means that the store took the payment and the server has not acknowledged it yet. */
export type PurchaseOutcome =
  | 'granted'
  | 'queued'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'insufficientPoints'
  | 'restored'
  | 'nothingToRestore'
  | 'otherAccount'
  | 'restoreFailed';

export async function buyProduct(
  member: Member,
  productId: string,
  packageId?: string,
): Promise<PurchaseOutcome> {
  const { billing, crashReporter } = member.services;
  const result = await billing
    .purchase(productId, { userId: member.userId, packageId })
    .catch((error: unknown) => {
      crashReporter.reportError(error);
      return { status: 'failed' } as const;
    });
  if (result.status !== 'confirmed') return result.status;

  try {
    await queuePurchaseEvent(member, result.event);
  } catch (error) {
    // The store delivers the unfinished event again at the next launch.
    crashReporter.reportError(error);
    return 'queued';
  }
  await member.outbox.flush();
  return member.jobs.list().some(({ id }) => id === result.event.id) ? 'queued' : 'granted';
}

/** Reserves the package's points, then buys its discounted product. */
export async function redeemPackage(member: Member, packageId: string): Promise<PurchaseOutcome> {
  const { dispatch } = member.store;
  const { data: reservation, error } = await dispatch(api.endpoints.reservePoints.initiate({ packageId }));
  if (!reservation) return toApiError(error).code === 'insufficient_points' ? 'insufficientPoints' : 'failed';

  const outcome = await buyProduct(member, reservation.productId, packageId);
  if (outcome === 'cancelled' || outcome === 'failed') {
    // If this request fails too, the reservation expires by itself.
    await dispatch(api.endpoints.releasePoints.initiate({ packageId }));
  }
  return outcome;
}

/** Sends the store account's purchases directly: the store keeps them, so the outbox need not. */
export async function restorePurchases(member: Member): Promise<PurchaseOutcome> {
  const events = await member.services.billing.restore().catch(() => null);
  if (!events) return 'restoreFailed';

  let hasOtherAccountEvent = false;
  for (const event of events) {
    try {
      await deliverPurchaseEvent(event, member);
    } catch (error) {
      if (toApiError(error).code !== 'purchase_of_other_account') return 'restoreFailed';
      hasOtherAccountEvent = true;
    }
  }

  const entitlement = api.endpoints.getEntitlement.select()(member.store.getState() as never).data;
  if (entitlement?.premiumActive) return 'restored';
  if (hasOtherAccountEvent) return 'otherAccount';
  return entitlement?.ownedPackageIds.length ? 'restored' : 'nothingToRestore';
}
