import type { FileStorage } from '@/services/FileStorage';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

export const getMemberDirectory = (userId: string): string => `members/${userId}`;

/** Returns a view of `storage` that holds only the keys of `userId`, and drops writes once `isErased`. */
export function scopeKeyValueStorage(
  storage: KeyValueStorage,
  userId: string,
  isErased: () => boolean,
): KeyValueStorage {
  const scope = `${getMemberDirectory(userId)}/`;
  return {
    read: (keys) => storage.read(keys.map((key) => scope + key)),
    async write(entries) {
      if (!isErased()) await storage.write(entries.map(([key, value]) => [scope + key, value]));
    },
    remove: (keys) => storage.remove(keys.map((key) => scope + key)),
    listKeys: async (prefix) =>
      (await storage.listKeys(scope + prefix)).map((key) => key.slice(scope.length)),
  };
}

/** Returns a view of `files` that holds only the files of `userId`, and drops writes once `isErased`. */
export function scopeFileStorage(files: FileStorage, userId: string, isErased: () => boolean): FileStorage {
  const scope = `${getMemberDirectory(userId)}/`;
  return {
    readText: (path) => files.readText(scope + path),
    async writeText(path, text) {
      if (!isErased()) await files.writeText(scope + path, text);
    },
    async importFile(sourceUri, path) {
      if (!isErased()) await files.importFile(sourceUri, scope + path);
    },
    download: (url, path, options) => files.download(url, scope + path, options),
    upload: files.upload,
    getUri: (path) => files.getUri(scope + path),
    remove: (path) => files.remove(scope + path),
    clearImageCaches: files.clearImageCaches,
    createFormPart: files.createFormPart,
  };
}
