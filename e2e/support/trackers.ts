import type { Account } from './accounts';
import type { Preview } from './Preview';

export const HOUR_MS = 3_600_000;

/** Dev settings for a phone on which she has already allowed notifications and the health store. */
export const GRANTED_PERMISSIONS = { 'hasRequested/push': true, 'hasRequested/health': true };

/** Returns the records that the server holds, without tombstones. */
export async function listServerRecords<Content>({ api }: Account, typeName: string): Promise<Content[]> {
  const { data } = await api.get<{ items: (Content & { isDeleted: boolean })[] }>(`/sync/${typeName}`);
  return data.items.filter(({ isDeleted }) => !isDeleted);
}

export async function openCard(
  { page }: Preview,
  name: 'water' | 'steps' | 'fasting' | 'progress',
): Promise<void> {
  await page.getByTestId(`${name}-card`).getByRole('button').first().click();
}

/** Returns what a stand-in keeps under `key`, such as the pending notifications. */
export function readStandInList<Item>({ page }: Preview, key: string): Promise<Item[]> {
  return page.evaluate((storageKey) => JSON.parse(localStorage.getItem(storageKey) ?? '[]'), key);
}
