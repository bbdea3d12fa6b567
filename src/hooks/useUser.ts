import { api, type GetMeApiResponse } from '@/api/generated';

/** Returns her account as the navigator last loaded it. */
export function useUser(): GetMeApiResponse | undefined {
  return api.endpoints.getMe.useQueryState().data;
}
