import { api } from './generated';

// The server regenerates the plan when her profile changes, and its locks follow her entitlement.
export const { useGetPlanQuery } = api.enhanceEndpoints({
  endpoints: { getPlan: { providesTags: ['plan', 'profile', 'billing'] } },
});
