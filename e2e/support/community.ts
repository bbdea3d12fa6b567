import { randomUUID } from 'node:crypto';

import { type Account, createAccount } from './accounts';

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
  for (const reason of reasons) await (await createAccount()).api.post(`/posts/${postId}/reports`, { reason });
}

/** Returns a workout's thumbnail as a file for the photo picker. */
export async function createPhotoFile({ api }: Account): Promise<{ name: string; mimeType: string; buffer: Buffer }> {
  const [{ thumbUrl }] = (await api.get('/videos')).data.items;
  const { data, headers } = await api.get(thumbUrl, { responseType: 'arraybuffer' });
  return { name: 'photo.webp', mimeType: String(headers['content-type']), buffer: data };
}

export async function syncWalk({ api }: Account): Promise<void> {
  const now = new Date().toISOString();
  const walk = { mode: 'free', track: [], distanceM: 2410, durationSec: 1788, elevationGainM: 34, steps: 3215 };
  await api.put('/sync/walk', {
    records: [{ id: randomUUID(), updatedAt: now, isDeleted: false, date: now.slice(0, 10), ...walk }],
  });
}
