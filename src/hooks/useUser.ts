import { type Account, api } from '@/api/generated';

/** Returns her account as the navigator last loaded it. */
export function useUser(): Account | undefined {
  return api.endpoints.getAccount.useQueryState().data;
}
