import { SECOND_MS } from '@curbloop/domain/time.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';

const STALE_TIME_MS = 10 * SECOND_MS;

/** Spread into the options of a query whose data must open offline after a restart. */
export const PERSISTED_QUERY = { gcTime: Infinity, meta: { isPersisted: true } };

/** Refetches every query whose key starts with `topic`. */
export async function refetchTopic(queryClient, topic) {
  // A first load that is in flight may predate the change, and invalidation does not restart one.
  await queryClient.cancelQueries({ queryKey: [topic] });
  await queryClient.invalidateQueries({ queryKey: [topic] });
}

/** A mutation lists the topics that it changes in `meta.topics`. */
export function createQueryClient() {
  const queryClient = new QueryClient({
    mutationCache: new MutationCache({
      onSettled(data, error, variables, context, mutation) {
        mutation.meta?.topics.forEach((topic) => refetchTopic(queryClient, topic));
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount === 0 && error.code === 'server_unreachable',
      },
      // The default mode would queue a write while offline and send it when it is stale.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

export function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'queryCache' }),
    maxAge: Infinity,
    // A response cached by an earlier version can lack a field that this version reads.
    buster: Constants.expoConfig.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        Boolean(meta?.isPersisted) && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY } },
  };
}
