import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('reads values in the order of their keys, with undefined for a missing one', async () => {
  await keyValueStorage.write([
    ['count', 0],
    ['name', { first: 'Ada' }],
  ]);

  expect(await keyValueStorage.read(['name', 'missing', 'count'])).toEqual([{ first: 'Ada' }, undefined, 0]);
});
