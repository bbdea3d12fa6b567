import { fetch } from 'expo/fetch';
import { File, FileMode } from 'expo-file-system';

import type { TransferOptions } from '../FileStorage';

const PARTIAL_CONTENT_STATUS = 206;
const RANGE_NOT_SATISFIABLE_STATUS = 416;

/** `If-Range` makes the server send the whole file again if it no longer has the saved ETag. */
async function buildRangeHeaders(partialFile: File, etagFile: File): Promise<Record<string, string>> {
  if (!partialFile.exists || !etagFile.exists) return {};
  return { Range: `bytes=${partialFile.size}-`, 'If-Range': await etagFile.text() };
}

/** Returns the size of `file` after the last chunk. */
async function appendStream(
  file: File,
  stream: ReadableStream<Uint8Array>,
  onAppend: (sizeBytes: number) => void,
): Promise<number> {
  const reader = stream.getReader();
  let sizeBytes = file.size;
  const handle = file.open(FileMode.Append);
  try {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      handle.writeBytes(chunk.value);
      sizeBytes += chunk.value.length;
      onAppend(sizeBytes);
    }
  } finally {
    handle.close();
  }
  return sizeBytes;
}

/**
 * Downloads `url` to `destination`, continuing from the bytes that an interrupted call left beside it.
 * expo-file-system's `DownloadTask` cannot: it has resume data only after a pause, and on iOS that
 * data contains the signed URL, which expires.
 */
export async function resumeDownload(
  url: string,
  destination: File,
  options: TransferOptions,
): Promise<void> {
  const { signal, onProgress } = options;
  const partialFile = new File(`${destination.uri}.partial`);
  const etagFile = new File(`${destination.uri}.etag`);
  const response = await fetch(url, { signal, headers: await buildRangeHeaders(partialFile, etagFile) });
  if (response.status === RANGE_NOT_SATISFIABLE_STATUS) {
    partialFile.delete();
    return resumeDownload(url, destination, options);
  }
  const stream = response.body;
  if (!response.ok || !stream)
    throw new Error(`Downloading ${destination.name} failed with status=${response.status}`);

  if (response.status !== PARTIAL_CONTENT_STATUS) {
    partialFile.create({ intermediates: true, overwrite: true });
    etagFile.write(response.headers.get('ETag') ?? '');
  }
  const expectedBytes = partialFile.size + Number(response.headers.get('Content-Length') ?? NaN);
  const sizeBytes = await appendStream(partialFile, stream, (bytes) =>
    onProgress?.(bytes / expectedBytes || 0),
  );
  if (sizeBytes < expectedBytes)
    throw new Error(`${destination.name} has ${sizeBytes} bytes, expected ${expectedBytes}`);
  await partialFile.move(destination, { overwrite: true });
  etagFile.delete();
}
