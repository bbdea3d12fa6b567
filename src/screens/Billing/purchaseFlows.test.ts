import { firstValueFrom, takeUntil, timer, toArray } from 'rxjs';

import type { Member } from '@/session/Member';
import { createBillingPhone } from '@test/billingPhone';
import { FakeError } from '@test/FakeServer';

import { buyProduct, redeemPackage, restorePurchases } from './purchaseFlows';

const RESERVATION_PATH = '/packages/abs/reservation';

function listUnfinishedEvents({ services }: Member) {
  return firstValueFrom(services.billing.unfinishedEvents$.pipe(takeUntil(timer(0)), toArray()));
}

async function setUp(purchaseOutcome = 'confirmed') {
  const billing = createBillingPhone();
  billing.server.respond(`PUT ${RESERVATION_PATH}`, { productId: 'package_small_discount', points: 150 });
  billing.server.respond(`DELETE ${RESERVATION_PATH}`, null);
  await billing.phone.settings.set('purchaseOutcome', purchaseOutcome);
  return { ...billing, member: await billing.phone.signIn() };
}

describe('buyProduct', () => {
  it('finishes the event once the server has acknowledged it', async () => {
    const { member } = await setUp();

    expect(await buyProduct(member, 'points_100')).toBe('granted');
    expect(await listUnfinishedEvents(member)).toEqual([]);
  });

  it('leaves the event unfinished while the server fails', async () => {
    const { member, server } = await setUp();
    server.respond('POST /billing/events', new FakeError(503, 'service_unavailable'));

    expect(await buyProduct(member, 'points_100')).toBe('queued');
    expect(await listUnfinishedEvents(member)).toHaveLength(1);
  });

  it('sends an unacknowledged event after a restart', async () => {
    const { member, phone, server, acceptEvents } = await setUp();
    server.respond('POST /billing/events', new FakeError(503, 'service_unavailable'));
    await buyProduct(member, 'points_100');

    await phone.restart();
    acceptEvents();
    await phone.member.outbox.flush();

    expect(await listUnfinishedEvents(phone.member)).toEqual([]);
  });
});

describe('redeemPackage', () => {
  it('buys the discounted product that the reservation names', async () => {
    const { member, phone } = await setUp();

    await redeemPackage(member, 'abs');

    expect(phone.listCalls('billing.purchase')).toEqual([
      { productId: 'package_small_discount', packageId: 'abs', userId: member.userId },
    ]);
  });

  it.each([
    ['cancelled', 1],
    ['failed', 1],
    ['pending', 0],
  ])('after a %s purchase, releases the reservation %i times', async (outcome, expectedCount) => {
    const { member, listRequests } = await setUp(outcome);

    expect(await redeemPackage(member, 'abs')).toBe(outcome);
    expect(listRequests('DELETE', RESERVATION_PATH)).toHaveLength(expectedCount);
  });

  it('does not open the store without a reservation', async () => {
    const { member, phone, server } = await setUp();
    server.respond(`PUT ${RESERVATION_PATH}`, new FakeError(409, 'insufficient_points'));

    expect(await redeemPackage(member, 'abs')).toBe('insufficientPoints');
    expect(phone.listCalls('billing.purchase')).toEqual([]);
  });
});

describe('restorePurchases', () => {
  it('reports that an empty store account has nothing to restore', async () => {
    const { member } = await setUp();

    expect(await restorePurchases(member)).toBe('nothingToRestore');
  });

  it('reports a subscription that belongs to another account', async () => {
    const { member, server } = await setUp();
    await member.services.billing.purchase('premium_monthly', { userId: 'someone-else' });
    server.respond('POST /billing/events', new FakeError(403, 'purchase_of_other_account'));

    expect(await restorePurchases(member)).toBe('otherAccount');
  });
});
