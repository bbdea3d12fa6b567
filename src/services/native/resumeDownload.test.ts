import { fetch } from 'expo/fetch';
import { File } from 'expo-file-system';

import { resumeDownload } from './resumeDownload';

const mockTextByUri = new Map<string, string>();

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-file-system', () => ({
  FileMode: { Append: 'wa' },
  File: class {
    uri: string;
    constructor(uri: string) {
      this.uri = uri;
    }
    get exists() {
      return mockTextByUri.has(this.uri);
    }
    get size() {
      return mockTextByUri.get(this.uri)?.length ?? 0;
    }
    text = async () => mockTextByUri.get(this.uri);
    write = (text: string) => mockTextByUri.set(this.uri, text);
    create = () => this.write('');
    delete = () => mockTextByUri.delete(this.uri);
    open = () => ({
      writeBytes: (bytes: Uint8Array) =>
        this.write(mockTextByUri.get(this.uri) + String.fromCharCode(...bytes)),
      close: () => undefined,
    });
    async move(destination: { uri: string }) {
      mockTextByUri.set(destination.uri, mockTextByUri.get(this.uri)!);
      this.delete();
    }
  },
}));

const URI = 'file:///video.mp4';
const download = (onProgress?: (fraction: number) => void) =>
  resumeDownload('http://api.test/stream', new File(URI), { onProgress });

/** Serves `content` with Range support, and ends each response after `maxBytes`. */
function serveFile(content: string, maxBytes = Infinity) {
  const etag = `"${content}"`;
  (fetch as jest.Mock).mockImplementation(async (_url, { headers }) => {
    const isRange = headers['If-Range'] === etag;
    const body = content.slice(isRange ? Number(headers.Range.match(/\d+/)) : 0);
    if (!body) return { status: 416, ok: false };
    const chunks = [Buffer.from(body.slice(0, maxBytes))];
    return {
      status: isRange ? 206 : 200,
      ok: true,
      headers: new Map([
        ['ETag', etag],
        ['Content-Length', String(body.length)],
      ]),
      body: { getReader: () => ({ read: async () => ({ done: chunks.length === 0, value: chunks.pop() }) }) },
    };
  });
}

async function interruptDownload() {
  serveFile('0123456789', 6);
  await expect(download()).rejects.toThrow('has 6 bytes, expected 10');
}

beforeEach(() => mockTextByUri.clear());

it('does not create the destination from a truncated response', async () => {
  await interruptDownload();

  expect(mockTextByUri.has(URI)).toBe(false);
});

it('downloads only the missing bytes after an interruption', async () => {
  await interruptDownload();
  serveFile('0123456789', 4);

  await download();

  expect([...mockTextByUri]).toEqual([[URI, '0123456789']]);
});

it('includes the earlier bytes in the progress', async () => {
  await interruptDownload();
  serveFile('0123456789', 2);
  const onProgress = jest.fn();

  await download(onProgress).catch(() => undefined);

  expect(onProgress.mock.calls).toEqual([[0.8]]);
});

it('starts again when the file has changed on the server', async () => {
  await interruptDownload();
  serveFile('abcdefghij');

  await download();

  expect(mockTextByUri.get(URI)).toBe('abcdefghij');
});

it('starts again when the server has no bytes after the partial file', async () => {
  await interruptDownload();
  mockTextByUri.set(`${URI}.partial`, '0123456789');
  serveFile('0123456789');

  await download();

  expect(mockTextByUri.get(URI)).toBe('0123456789');
});

it('keeps the partial file when the server answers with an error', async () => {
  await interruptDownload();
  (fetch as jest.Mock).mockResolvedValue({ status: 503, ok: false });

  await expect(download()).rejects.toThrow('status=503');

  expect(mockTextByUri.get(`${URI}.partial`)).toBe('012345');
});
