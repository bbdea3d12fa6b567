import { api } from '@/api/generated';
import { i18next } from '@/locales';
import type { PurchaseEvent } from '@/services/Billing';
import type { Member } from '@/session/Member';

import type { JobType } from '../JobType';
import type { SyncArea } from '../SyncArea';

/** Reads the entitlement again, after any read that began before the server applied an event. */
async function refreshEntitlement({ store }: Member): Promise<void> {
  await store.dispatch(api.util.getRunningQueryThunk('getEntitlement', undefined));
  await store.dispatch(
    api.endpoints.getEntitlement.initiate(undefined, { forceRefetch: true, subscribe: false }),
  );
}

/** Sends `event` to the server. The store keeps it until the server has acknowledged it. */
export async function deliverPurchaseEvent(event: PurchaseEvent, member: Member): Promise<void> {
  await member.http.post('/billing/events', { token: event.token });
  await member.services.billing.finishEvent(event.id);
  member.store.dispatch(api.util.invalidateTags(['points']));
  await refreshEntitlement(member);
}

export const purchaseEventJob: JobType<PurchaseEvent> = {
  kind: 'purchaseEvent',
  send: deliverPurchaseEvent,
  describe: () => i18next.t('billing.purchase.name'),
};

export const billingArea: SyncArea = { jobTypes: [purchaseEventJob] };

export function queuePurchaseEvent(member: Member, event: PurchaseEvent): Promise<void> {
  return member.jobs.enqueue(purchaseEventJob, event.id, event);
}
