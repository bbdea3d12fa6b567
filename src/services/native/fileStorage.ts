import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileStorage, TransferOptions } from '../FileStorage';
import { resumeDownload } from './resumeDownload';

/** Where expo-camera, expo-image-manipulator and expo-image-picker write, in the cache directory. */
const PHOTO_CACHE_DIRECTORIES = ['Camera', 'ImageManipulator', 'ImagePicker'];

const getFile = (path: string): File => new File(Paths.document, path);

/** A move deletes its destination before it renames. If that is interrupted, this file holds the whole text. */
const toStagedPath = (path: string): string => `${path}.staged`;

/** Lets `fill` write a temporary file, then moves it to `path`. */
async function replaceFile(path: string, fill: (temporaryFile: File) => unknown): Promise<void> {
  const temporaryFile = getFile(`${path}.partial`);
  temporaryFile.parentDirectory.create({ intermediates: true, idempotent: true });
  try {
    await fill(temporaryFile);
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
  await temporaryFile.move(getFile(path), { overwrite: true });
}

function downloadWhole(url: string, path: string, { signal, onProgress }: TransferOptions): Promise<void> {
  return replaceFile(path, (file) =>
    File.downloadFileAsync(url, file, {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    }),
  );
}

function deletePath(path: string): void {
  const file = getFile(path);
  const { exists, isDirectory } = Paths.info(file.uri);
  if (exists) (isDirectory ? new Directory(Paths.document, path) : file).delete();
}

export const fileStorage: FileStorage = {
  async readText(path) {
    const file = [path, toStagedPath(path)].map(getFile).find(({ exists }) => exists);
    return file ? file.text() : null;
  },
  async writeText(path, text) {
    await replaceFile(toStagedPath(path), (file) => file.write(text));
    await getFile(toStagedPath(path)).move(getFile(path), { overwrite: true });
  },
  importFile: (sourceUri, path) =>
    replaceFile(path, (file) => new File(sourceUri).copy(file, { overwrite: true })),
  async download(url, path, { isResumable, ...options } = {}) {
    await (isResumable ? resumeDownload(url, getFile(path), options) : downloadWhole(url, path, options));
    return { sizeBytes: getFile(path).size };
  },
  upload: (uri, url, { onProgress, ...options }) =>
    new File(uri).upload(url, {
      ...options,
      httpMethod: 'PUT',
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  remove: async (path) => [toStagedPath(path), path].forEach(deletePath),
  async clearImageCaches() {
    for (const name of PHOTO_CACHE_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Image.clearDiskCache();
  },
  // React Native's FormData streams a `{ uri }` part from disk; the DOM types only know Blob.
  createFormPart: async (uri, name, type) => ({ uri, name, type }) as unknown as Blob,
};
