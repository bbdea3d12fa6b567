import { randomUUID } from 'node:crypto';

import { type Account, createAccount } from './accounts';

export const PHOTO_PATH = 'server/src/bluebell/content/recipes/covers/avocado_and_egg_toast.webp';
export const STREAM_URL = 'https://stream.example/live';

export async function createAuthor(displayName: string): Promise<Account> {
  const account = await createAccount();
  await account.api.patch('/me/profile', { displayName, acceptedGuidelines: true });
  return account;
}

export async function createPost(author: Account, text: string): Promise<string> {
  return (await author.api.post('/posts', { id: randomUUID(), text })).data.id;
}

export async function reportPost(postId: string, reasons: string[]): Promise<void> {
  for (const reason of reasons)
    await (await createAccount()).api.post(`/posts/${postId}/reports`, { reason });
}

export async function syncWalk({ api }: Account): Promise<void> {
  const now = new Date().toISOString();
  const walk = {
    mode: 'free',
    track: [],
    distanceM: 2410,
    durationSec: 1788,
    elevationGainM: 34,
    steps: 3215,
  };
  await api.put('/sync/walk', {
    records: [{ id: randomUUID(), updatedAt: now, isDeleted: false, date: now.slice(0, 10), ...walk }],
  });
}
