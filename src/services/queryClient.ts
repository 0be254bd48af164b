import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { ApiError, isConnectionError, isRefusal } from './api/errors';
import { getAccountKey } from './storage';

/** Raise it when a cached response changes shape. */
const CACHE_VERSION = '1';
const CACHE_MAX_AGE_MS = 21 * 24 * 60 * 60 * 1000;
/** Android cannot read an AsyncStorage entry over 2 MB, and the score queue shares its 6 MB total. */
const CACHE_MAX_LENGTH = 1_000_000;
const RECONNECT_INTERVAL_MS = 5000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline requests fail at once instead of pausing, so screens and refreshes never hang.
      networkMode: 'always',
      refetchOnReconnect: 'always',
      gcTime: CACHE_MAX_AGE_MS,
      retry: (failureCount, error) =>
        failureCount < 1 &&
        error instanceof ApiError &&
        !isConnectionError(error) &&
        !isRefusal(error),
      refetchInterval: ({ state }) => isConnectionError(state.error) && RECONNECT_INTERVAL_MS,
    },
    mutations: { networkMode: 'always' },
  },
});

const persistedClientShape = v.object({
  timestamp: v.number(),
  buster: v.string(),
  clientState: v.object({
    queries: v.array(v.object({ queryHash: v.string(), state: v.object({}) })),
  }),
});
const persistedClientSchema = v.custom<PersistedClient>((value) =>
  v.is(persistedClientShape, value),
);

/** Restores the account's cached responses and keeps saving them until the result is called. */
export async function persistQueries(accountId: string): Promise<() => void> {
  let isActive = true;
  const persister = createAsyncStoragePersister({
    key: getAccountKey(accountId, 'cache', 'queries'),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      // Writes are throttled, so one can arrive after sign-out has cleared the storage.
      setItem: async (key, value) => isActive && AsyncStorage.setItem(key, value),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
    serialize: (client) => JSON.stringify(omitOldestQueries(omitErrors(client))),
    deserialize: (json) => v.parse(persistedClientSchema, JSON.parse(json)),
  });
  const options = {
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
  };
  // A rejection means that the cache was invalid and has been removed.
  await persistQueryClientRestore(options).catch(() => undefined);
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state }) =>
        Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS && !isRefusal(state.error),
      shouldDehydrateMutation: () => false,
    },
  });

  return () => {
    isActive = false;
    unsubscribe();
    queryClient.clear();
  };
}

/** Keeps the data of a query whose latest refetch failed, without the failure. */
function omitErrors(client: PersistedClient): PersistedClient {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null },
  }));
  return { ...client, clientState: { ...client.clientState, queries } };
}

/** Keeps the most recently updated queries whose JSON fits in `CACHE_MAX_LENGTH` characters. */
function omitOldestQueries(client: PersistedClient): PersistedClient {
  let remainingLength = CACHE_MAX_LENGTH;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return { ...client, clientState: { ...client.clientState, queries } };
}
