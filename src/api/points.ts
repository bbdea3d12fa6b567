import { api } from './generated';

export const { useListActiveDaysQuery } = api.enhanceEndpoints({
  endpoints: {
    // One cache entry for every `since`, so that last week's response still shows offline on a Monday.
    listActiveDays: { serializeQueryArgs: ({ endpointName }) => endpointName },
  },
});
