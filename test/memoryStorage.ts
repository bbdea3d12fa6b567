import type { FileStorage } from '@/services/FileStorage';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

export function createMemoryStorage(
  textByKey = new Map<string, string>(),
): KeyValueStorage & { textByKey: Map<string, string> } {
  return {
    textByKey,
    read: async (keys) =>
      keys.map((key) => (textByKey.has(key) ? JSON.parse(textByKey.get(key)!) : undefined)),
    write: async (entries) => entries.forEach(([key, value]) => textByKey.set(key, JSON.stringify(value))),
    remove: async (keys) => keys.forEach((key) => textByKey.delete(key)),
    listKeys: async (prefix) => [...textByKey.keys()].filter((key) => key.startsWith(prefix)),
  };
}

/** An imported or downloaded file holds its source URI as its text. */
export function createMemoryFiles(): FileStorage & { textByPath: Map<string, string> } {
  const textByPath = new Map<string, string>();
  return {
    textByPath,
    readText: async (path) => textByPath.get(path) ?? null,
    writeText: async (path, text) => void textByPath.set(path, text),
    importFile: async (sourceUri, path) => void textByPath.set(path, sourceUri),
    async download(url, path) {
      textByPath.set(path, url);
      return { sizeBytes: url.length };
    },
    upload: async () => ({ status: 202 }),
    getUri: async (path) => (textByPath.has(path) ? `file:///${path}` : null),
    async remove(path) {
      for (const key of textByPath.keys())
        if (key === path || key.startsWith(`${path}/`)) textByPath.delete(key);
    },
    clearImageCaches: async () => undefined,
    createFormPart: async (uri) => new Blob([uri]),
  };
}
