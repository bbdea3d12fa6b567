import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage, TransferOptions } from '../FileStorage';
import { resumeDownload } from './resumeDownload';

const getFile = (path: string): File => new File(Paths.document, path);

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

export const fileStorage: FileStorage = {
  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },
  writeText: (path, text) => replaceFile(path, (file) => file.write(text)),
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
  async remove(path) {
    const file = getFile(path);
    const { exists, isDirectory } = Paths.info(file.uri);
    if (exists) (isDirectory ? new Directory(Paths.document, path) : file).delete();
  },
  // React Native's FormData streams a `{ uri }` part from disk; the DOM types only know Blob.
  createFormPart: async (uri, name, type) => ({ uri, name, type }) as unknown as Blob,
};
