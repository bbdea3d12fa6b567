import { useEffect, useRef } from 'react';

import { addTagTypes, api } from '@/api/generated';
import { useEntitlement } from '@/hooks/useEntitlement';
import type { PurchaseEvent } from '@/services/Billing';
import { useMember } from '@/session/hooks';
import type { Member } from '@/session/Member';
import { deliverPurchaseEvent, queuePurchaseEvent } from '@/sync/areas/billing';

function queueOwnEvent(member: Member, event: PurchaseEvent): void {
  // Another account's event stays unfinished in the store until that account signs in.
  if (event.userId !== member.userId) return;
  queuePurchaseEvent(member, event).catch(member.services.crashReporter.reportError);
}

/** Gives the server a renewal or an expiry that it may have missed. */
async function reportStoreEntitlement(member: Member): Promise<void> {
  const event = await member.services.billing.getEntitlement();
  if (event?.userId === member.userId) await deliverPurchaseEvent(event, member);
}

export function useBillingEffects(): void {
  const member = useMember();
  const { premiumActive, ownedPackageIds } = useEntitlement();

  useEffect(() => {
    const subscription = member.services.billing.unfinishedEvents$.subscribe((event) =>
      queueOwnEvent(member, event),
    );
    // A failure loses nothing: the next launch asks the store again.
    reportStoreEntitlement(member).catch(() => undefined);
    return () => subscription.unsubscribe();
  }, [member]);

  // Responses such as videos and the plan depend on her access, so they are stale when it changes.
  const access = [premiumActive, ...ownedPackageIds].join();
  const previousAccess = useRef(access);
  useEffect(() => {
    if (access === previousAccess.current) return;
    previousAccess.current = access;
    member.store.dispatch(api.util.invalidateTags([...addTagTypes]));
  }, [access, member]);
}
