import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    // The default mode would queue a decision while offline and send it when it is stale.
    mutations: { networkMode: 'always' },
  },
});
