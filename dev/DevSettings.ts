import { BehaviorSubject } from 'rxjs';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

const KEY_PREFIX = 'dev/';

/** A choice that steers a stand-in. The dev panel lists its options, and e2e tests set it by `key`. */
export interface DevSetting<Value> {
  key: string;
  title: string;
  defaultValue: Value;
  options: { label: string; value: Value }[];
}

export class DevSettings {
  readonly values$ = new BehaviorSubject<Record<string, unknown>>({});

  constructor(private readonly storage: KeyValueStorage) {}

  async load(): Promise<void> {
    const keys = await this.storage.listKeys(KEY_PREFIX);
    const values = await this.storage.read(keys);
    this.values$.next(
      Object.fromEntries(keys.map((key, index) => [key.slice(KEY_PREFIX.length), values[index]])),
    );
  }

  get<Value>({ key, defaultValue }: Pick<DevSetting<Value>, 'key' | 'defaultValue'>): Value {
    return (this.values$.value[key] as Value | undefined) ?? defaultValue;
  }

  set(key: string, value: unknown): Promise<void> {
    this.values$.next({ ...this.values$.value, [key]: value });
    return this.storage.write([[KEY_PREFIX + key, value]]);
  }
}
