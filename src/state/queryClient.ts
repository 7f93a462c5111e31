import { MutationCache, QueryClient } from '@tanstack/react-query';

// The database is local: it is never offline, and a retry would fail the same way.
const LOCAL_OPTIONS = { networkMode: 'always', retry: false } as const;

/** Every mutation marks every query stale. Only the ones on screen refetch. */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { ...LOCAL_OPTIONS, staleTime: Infinity },
      mutations: LOCAL_OPTIONS,
    },
    mutationCache: new MutationCache({
      onSuccess: () => {
        void queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}
