import { Mutex } from 'async-mutex';
import { distinctUntilChanged, map, type Observable } from 'rxjs';

import type { DevContext } from '../DevContext';
import type { DevSetting } from '../DevSettings';
import { permissionSetting } from '../settings/general';

export function observeSetting<Value>(
  { settings }: DevContext,
  setting: DevSetting<Value>,
): Observable<Value> {
  return settings.values$.pipe(
    map(() => settings.get(setting)),
    distinctUntilChanged(),
  );
}

interface Permission {
  isDenied: () => boolean;
  isGranted: () => boolean;
  request: () => Promise<boolean>;
}

interface StoredList<Item> {
  list: () => Promise<Item[]>;
  put: (item: Item) => Promise<void>;
  remove: (ids: string[]) => Promise<void>;
}

/** A permission that is granted once requested, for as long as the dev panel's answer is "Allow". */
export function createPermission({ settings }: DevContext, name: string): Permission {
  const requestedSetting = { key: `hasRequested/${name}`, defaultValue: false };
  const isDenied = (): boolean => settings.get(permissionSetting) === 'denied';
  return {
    isDenied,
    isGranted: (): boolean => !isDenied() && settings.get(requestedSetting),
    async request(): Promise<boolean> {
      await settings.set(requestedSetting.key, true);
      return !isDenied();
    },
  };
}

/** Items that survive a restart, as they would in the phone's own database. */
export function createStoredList<Item extends { id: string }>(
  { storage }: DevContext,
  key: string,
): StoredList<Item> {
  const mutex = new Mutex();
  const list = async (): Promise<Item[]> => (await storage.read<Item[]>([key]))[0] ?? [];
  const replace = (ids: string[], items: Item[]): Promise<void> =>
    mutex.runExclusive(async () => {
      const keptItems = (await list()).filter(({ id }) => !ids.includes(id));
      await storage.write([[key, [...keptItems, ...items]]]);
    });
  return {
    list,
    put: (item: Item) => replace([item.id], [item]),
    remove: (ids: string[]) => replace(ids, []),
  };
}
