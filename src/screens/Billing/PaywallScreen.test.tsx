import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { createBilling } from '@/services/native/billing';
import { createBillingPhone, PREMIUM } from '@test/billingPhone';
import { MEMBER_ID, OTHER_MEMBER_ID } from '@test/factories/account';
import { FakeError } from '@test/FakeServer';
import { renderScreen } from '@test/renderScreen';

import { useBillingEffects } from './hooks/useBillingEffects';
import { PaywallScreen } from './PaywallScreen';
import { SubscriptionScreen } from './SubscriptionScreen';

function PaywallWithEffects(props: ComponentProps<typeof PaywallScreen>) {
  useBillingEffects();
  return <PaywallScreen {...props} />;
}

async function pressSubscribe() {
  await screen.findByText('Renews at £9.99 every month until you cancel.');
  fireEvent.press(screen.getByRole('button', { name: 'Subscribe' }));
}

describe('PaywallScreen', () => {
  it('unlocks Premium after a purchase', async () => {
    await renderScreen(PaywallScreen, createBillingPhone());

    await pressSubscribe();

    expect(await screen.findByText('Everything is unlocked')).toBeOnTheScreen();
  });

  it('does not offer a second payment while the first is unacknowledged', async () => {
    const { phone, server } = createBillingPhone();
    server.respond('POST /billing/events', new FakeError(503, 'service_unavailable'));
    await renderScreen(PaywallScreen, { phone });

    await pressSubscribe();

    await screen.findByText(/Your payment went through/);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  it('says when the server refuses the event', async () => {
    const { phone, server } = createBillingPhone();
    server.respond('POST /billing/events', new FakeError(400, 'purchase_event_invalid'));
    await renderScreen(PaywallScreen, { phone });

    await pressSubscribe();

    expect(await screen.findByText(/couldn't verify a purchase/)).toBeOnTheScreen();
  });

  it('offers free workouts instead of a purchase with the release adapter', async () => {
    await renderScreen(PaywallScreen, createBillingPhone(PREMIUM, { billing: createBilling() }));

    expect(await screen.findByRole('button', { name: 'Browse free workouts' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });
});

describe('useBillingEffects', () => {
  it('delivers a purchase that the store confirmed before the app was terminated', async () => {
    const { phone } = createBillingPhone();
    await phone.services.billing.purchase('points_100', { userId: MEMBER_ID });

    const { member } = await renderScreen(PaywallWithEffects, { phone });
    await act(() => member.outbox.flush());

    expect(phone.server.requests).toContainEqual(expect.objectContaining({ path: '/billing/events' }));
  });

  it("does not send another account's event", async () => {
    const { phone, listRequests } = createBillingPhone();
    await phone.services.billing.purchase('premium_monthly', { userId: OTHER_MEMBER_ID });

    const { member } = await renderScreen(PaywallWithEffects, { phone });
    await act(() => member.outbox.flush());

    expect(listRequests('POST', '/billing/events')).toEqual([]);
  });
});

describe('SubscriptionScreen', () => {
  it('offers no subscription management to a member who has never subscribed', async () => {
    await renderScreen(SubscriptionScreen, createBillingPhone());
    await screen.findByText('Free');

    expect(screen.queryByText('Manage subscription')).toBeNull();
  });

  it.each([
    ['2027-02-09T12:00:00Z', 'Paid until 10 February 2027.'],
    ['2027-02-11T12:00:00Z', /Premium ended on 10 February 2027/],
  ])('uses the cached entitlement offline at %s', async (now, expectedText) => {
    const { phone, server } = createBillingPhone();
    server.respond('GET /me/entitlement', PREMIUM);
    const { unmount } = await renderScreen(SubscriptionScreen, { phone });
    await screen.findByText('Active');
    unmount();

    await phone.setOnline(false);
    phone.now = new Date(now);
    await phone.restart();
    await renderScreen(SubscriptionScreen, { phone });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
