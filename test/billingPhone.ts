import type { Entitlement } from '@/api/generated';
import type { Services } from '@/services/Services';

import { buildEntitlement, buildPointsSummary } from './factories/billing';
import { createServer, TestPhone } from './TestPhone';

export const PREMIUM = buildEntitlement({ premiumActive: true, expiresAt: '2027-02-10T12:00:00Z' });

/** Returns a phone whose server answers with `entitlementAfterEvent` once it has accepted an event. */
export function createBillingPhone(
  entitlementAfterEvent: Entitlement = PREMIUM,
  overrides: Partial<Services> = {},
) {
  const server = createServer();
  const acceptEvents = () =>
    server.respond('POST /billing/events', () =>
      server.respond('GET /me/entitlement', entitlementAfterEvent),
    );
  acceptEvents();
  server.respond('GET /me/entitlement', buildEntitlement());
  server.respond('POST /dev/store/sign', ({ body }) => ({ token: JSON.stringify(body) }));
  server.respond('GET /points', buildPointsSummary());
  server.respond('GET /points/ledger', { items: [], nextCursor: null });
  server.respond('GET /billing/products', {
    pointsPacks: [{ productId: 'points_100', points: 100 }],
    priceTiers: [
      { tier: 'small', fullProductId: 'package_small', discountProductId: 'package_small_discount' },
    ],
  });
  const listRequests = (method: string, path: string) =>
    server.requests.filter((request) => request.method === method && request.path === path);
  return { phone: new TestPhone(server, overrides), server, acceptEvents, listRequests };
}
