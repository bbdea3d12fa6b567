import AsyncStorage from '@react-native-async-storage/async-storage';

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
    await AsyncStorage.multiSet(entries.map(([key, value]) => [key, JSON.stringify(value)]));
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  async listKeys(prefix) {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  },
};
