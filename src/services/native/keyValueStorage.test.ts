import AsyncStorage from '@react-native-async-storage/async-storage';

import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('reads values in the order of their keys, with undefined for a missing one', async () => {
  await keyValueStorage.write([
    ['count', 0],
    ['draft', { text: 'Draft' }],
  ]);

  expect(await keyValueStorage.read(['draft', 'missing', 'count'])).toEqual([
    { text: 'Draft' },
    undefined,
    0,
  ]);
});

it('writes no entry after one that failed on iOS', async () => {
  const { multiSet } = AsyncStorage;
  const storeEntries = jest.mocked(multiSet).getMockImplementation()!;
  // The native call stores the other entries of its list before it reports an error.
  jest.mocked(multiSet).mockImplementationOnce(async (entries) => {
    await storeEntries(entries.slice(1));
    throw new Error('disk full');
  });

  await expect(
    keyValueStorage.write([
      ['destination', 1],
      ['source', 2],
    ]),
  ).rejects.toThrow('disk full');

  expect(await keyValueStorage.read(['source'])).toEqual([undefined]);
});
