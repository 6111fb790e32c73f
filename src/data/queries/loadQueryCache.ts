import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { isClientError } from '@data/api/ApiError';
import { FAST_POLL_INTERVAL_MS } from '@domain/freshness';
import type { KeyValueStorage, Unsubscribe } from '@domain/services';

const CACHE_FORMAT_VERSION = '1';

export type QueryCache = {
  queryClient: QueryClient;
  startPersisting(): Unsubscribe;
};

/** Restores the cached responses, which never expire. */
export async function loadQueryCache(storage: KeyValueStorage): Promise<QueryCache> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        refetchInterval: ({ state }) =>
          state.status === 'error' && !isClientError(state.error) && FAST_POLL_INTERVAL_MS,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        retry: (previousFailureCount, error) => previousFailureCount < 1 && !isClientError(error),
      },
      // An action fails at once when offline, instead of running at some later time.
      mutations: { networkMode: 'always' },
    },
  });
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'fanfare.cache' }),
    buster: CACHE_FORMAT_VERSION,
  };
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch((error: unknown) =>
    console.warn('The cached responses are unreadable and were discarded', error),
  );
  await queryClient.invalidateQueries();

  return {
    queryClient,
    startPersisting: () =>
      persistQueryClientSubscribe({
        ...options,
        dehydrateOptions: {
          // The default would drop a query's data as soon as a refetch fails.
          shouldDehydrateQuery: query => query.state.data !== undefined,
          shouldDehydrateMutation: () => false,
        },
      }),
  };
}
