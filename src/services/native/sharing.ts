import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../Sharing';

const IOS_TYPE_IDENTIFIERS = {
  'image/png': 'public.png',
  'image/jpeg': 'public.jpeg',
  'application/zip': 'public.zip-archive',
};

export const sharing: Sharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] }),
};
