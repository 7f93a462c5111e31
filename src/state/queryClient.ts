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
        // The timer lets an editor close first, so that its own queries do not refetch.
        setTimeout(() => void queryClient.invalidateQueries(), 0);
      },
    }),
  });
  return queryClient;
}

/** Returns the unsubscribe function. */
export function subscribeToQueryErrors(
  queryClient: QueryClient,
  listener: (error: unknown) => void,
) {
  return queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'updated' && event.action.type === 'error') {
      listener(event.action.error);
    }
  });
}

/** Fetches each enabled query that has no data, or that a mutation marked stale. */
export function refetchStaleQueries(queryClient: QueryClient) {
  return queryClient.refetchQueries(
    {
      type: 'active',
      // The `stale` filter reads each observer's last result, which predates its enabling.
      predicate: ({ state }) => state.isInvalidated || state.data === undefined,
    },
    { cancelRefetch: false },
  );
}
