import { useCallback } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Returns a function that makes a media URL of the API absolute. */
export function useResolveUrl(): (url: string) => string {
  const { apiUrl } = useServices();
  return useCallback((url) => (url.startsWith('/') ? apiUrl + url : url), [apiUrl]);
}
