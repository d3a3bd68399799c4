import { QueryClient } from '@tanstack/react-query';

import { MINUTE_MS } from '@/models/calendar';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The defaults would pause requests while offline and turn a 10 s timeout into 47 s.
      queries: { networkMode: 'always', retry: false, staleTime: MINUTE_MS },
      mutations: { networkMode: 'always' },
    },
  });
}
