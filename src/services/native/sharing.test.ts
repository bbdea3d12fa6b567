import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('names the file type for both Android and iOS', async () => {
  await sharing.shareFile('file:///export.zip', 'application/zip');

  expect(shareAsync).toHaveBeenCalledWith('file:///export.zip', {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
});
