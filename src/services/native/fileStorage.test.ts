import { File } from 'expo-file-system';

import { fileStorage } from './fileStorage';

const mockTextByUri = new Map<string, string>();

jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents', info: (uri: string) => ({ exists: mockTextByUri.has(uri) }) },
  File: class {
    uri: string;
    parentDirectory = { create: () => undefined };
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockTextByUri.has(this.uri);
    }
    text = async () => mockTextByUri.get(this.uri);
    write = (text: string) => mockTextByUri.set(this.uri, text);
    delete = () => mockTextByUri.delete(this.uri);
    async move(destination: { uri: string }) {
      mockTextByUri.set(destination.uri, mockTextByUri.get(this.uri)!);
      this.delete();
      this.uri = destination.uri;
    }
  },
}));

const PATH = 'track.json';

/** On both platforms, a move deletes its destination and then renames the source. This stops between the two. */
async function interruptReplacement(text: string): Promise<void> {
  const { move } = File.prototype;
  const spy = jest.spyOn(File.prototype, 'move').mockImplementation(async function (this: File, destination) {
    if (!destination.uri.endsWith(PATH)) return move.call(this, destination);
    destination.delete();
    throw new Error('terminated');
  });
  await expect(fileStorage.writeText(PATH, text)).rejects.toThrow('terminated');
  spy.mockRestore();
}

beforeEach(async () => {
  mockTextByUri.clear();
  await fileStorage.writeText(PATH, 'first');
});

it('leaves only the new text after a replacement', async () => {
  await fileStorage.writeText(PATH, 'second');
  expect([...mockTextByUri]).toEqual([[`documents/${PATH}`, 'second']]);
});

it('reads the new text after an interrupted replacement', async () => {
  await interruptReplacement('second');
  expect(await fileStorage.readText(PATH)).toBe('second');
});

it('removes the text of an interrupted replacement', async () => {
  await interruptReplacement('second');
  await fileStorage.remove(PATH);
  expect([...mockTextByUri]).toEqual([]);
});
