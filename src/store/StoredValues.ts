import { Mutex } from 'async-mutex';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import type { AppState, AppStore } from './createStore';
import { storedValuesChanged } from './storedValuesSlice';

const INDEX_KEY = 'values';

/** A small JSON value that belongs to one member and stays on this phone, such as a draft. */
export interface StoredValue<Value> {
  name: string;
  defaultValue: Value;
}

export function selectStoredValue<Value>(state: AppState, { name, defaultValue }: StoredValue<Value>): Value {
  return name in state.storedValues ? (state.storedValues[name] as Value) : defaultValue;
}

export class StoredValues {
  private readonly mutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly store: AppStore,
  ) {}

  async load(): Promise<void> {
    const [names = []] = await this.storage.read<string[]>([INDEX_KEY]);
    const values = await this.storage.read(names.map((name) => `${INDEX_KEY}/${name}`));
    // After a failed write, the index can name a value that is not on disk.
    const entries = names
      .map((name, index) => [name, values[index]])
      .filter(([, value]) => value !== undefined);
    this.store.dispatch(storedValuesChanged(Object.fromEntries(entries)));
  }

  get<Value>(definition: StoredValue<Value>): Value {
    return selectStoredValue(this.store.getState(), definition);
  }

  /** `get` returns `value` at once; the promise resolves when it is on disk. */
  set<Value>({ name }: StoredValue<Value>, value: NoInfer<Value>): Promise<void> {
    this.store.dispatch(storedValuesChanged({ [name]: value }));
    const names = Object.keys(this.store.getState().storedValues);
    return this.mutex.runExclusive(() =>
      this.storage.write([
        [`${INDEX_KEY}/${name}`, value],
        [INDEX_KEY, names],
      ]),
    );
  }

  update<Value>(definition: StoredValue<Value>, change: (value: Value) => NoInfer<Value>): Promise<void> {
    return this.set(definition, change(this.get(definition)));
  }
}
