import { randomUUID } from 'node:crypto';

import { type Account, createApi } from './accounts';

/** Signs an event with the dev key and posts it to the server, as the store's side does. */
export async function sendStoreEvent(claims: object): Promise<void> {
  const api = createApi();
  await api.post('/billing/events', (await api.post('/dev/store/sign', claims)).data);
}

export async function creditPointsPack(account: Account, productId = 'points_100'): Promise<void> {
  const transactionId = randomUUID();
  await sendStoreEvent({
    userId: account.id,
    type: 'purchase',
    productId,
    transactionId,
    originalTransactionId: transactionId,
  });
}

export async function getBalance(account: Account): Promise<number> {
  return (await account.api.get('/points')).data.balance;
}
