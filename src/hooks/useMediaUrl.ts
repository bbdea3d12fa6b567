import { skipToken } from '@reduxjs/toolkit/query';

import { useGetMediaQuery } from '@/api/generated';

// A signed URL lasts a day.
const URL_REFRESH_AGE_SEC = 12 * 3600;

/** Returns a signed URL of one of the member's own images, once it is known. */
export function useMediaUrl(mediaId: string | null): string | undefined {
  const { currentData } = useGetMediaQuery(mediaId ? { mediaId } : skipToken, {
    refetchOnMountOrArgChange: URL_REFRESH_AGE_SEC,
    refetchOnFocus: false,
  });
  return currentData?.url;
}
