import axios from 'axios';
import { delMany, get, keys, set } from 'idb-keyval';

import type { FileStorage } from '@/services/FileStorage';

const fetchBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

/** Keeps files as blobs in IndexedDB. */
export const browserFileStorage: FileStorage = {
  readText: async (path) => (await get<Blob>(path))?.text() ?? null,
  writeText: (path, text) => set(path, new Blob([text])),
  importFile: async (sourceUri, path) => set(path, await fetchBlob(sourceUri)),
  async download(url, path, { signal, onProgress } = {}) {
    const { data } = await axios.get<Blob>(url, {
      responseType: 'blob',
      signal,
      onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    await set(path, data);
    return { sizeBytes: data.size };
  },
  upload: async (uri, url, { onProgress, ...options }) =>
    axios.put(url, await fetchBlob(uri), {
      ...options,
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    }),
  async getUri(path) {
    const blob = await get<Blob>(path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  remove: async (path) =>
    delMany((await keys<string>()).filter((key) => key === path || key.startsWith(`${path}/`))),
  // The browser owns its caches.
  clearImageCaches: async () => undefined,
  createFormPart: async (uri, fileName, type) => new File([await fetchBlob(uri)], fileName, { type }),
};
