import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '../KeyValueStorage';

export const keyValueStorage: KeyValueStorage = {
  async read(keys) {
    const textByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => {
      const text = textByKey.get(key);
      return text ? JSON.parse(text) : undefined;
    });
  },
  // AsyncStorage rejects an empty list in multiSet and multiRemove.
  async write(entries) {
    if (entries.length === 0) return;
    const pairs = entries.map(([key, value]): [string, string] => [key, JSON.stringify(value)]);
    // On iOS, one call stores its short values last and continues after an error, so each entry gets its own.
    const batches = Platform.OS === 'ios' ? pairs.map((pair) => [pair]) : [pairs];
    for (const batch of batches) await AsyncStorage.multiSet(batch);
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  async listKeys(prefix) {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  },
};
