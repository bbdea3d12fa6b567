/** Persistent JSON values. Keep each value under 1 MB: Android cannot read rows of about 2 MB. */
export interface KeyValueStorage {
  /** Returns one value per key, in the order of `keys`; undefined for a missing key. */
  read<Value>(keys: string[]): Promise<(Value | undefined)[]>;
  /** Writes `entries` in one transaction on Android. On iOS it writes them in order, and stops at an error. */
  write(entries: [key: string, value: unknown][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}
