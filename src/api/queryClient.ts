import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { type Query, QueryClient } from "@tanstack/react-query";
import type { PersistQueryClientOptions } from "@tanstack/react-query-persist-client";

import { isTransientError } from "./apiError";
import { PERSISTED_QUERY_KEYS } from "./queryKeys";

const CACHE_FORMAT_VERSION = "1";
const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    // An offline mutation fails at once; it is never queued and sent later without the user.
    mutations: { networkMode: "always" },
  },
});

for (const queryKey of PERSISTED_QUERY_KEYS) {
  queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
}

// The default predicate requires status "success", which drops saved data after a failed refetch.
function shouldPersistQuery({ queryKey, state }: Query): boolean {
  return state.data !== undefined && PERSISTED_QUERY_KEYS.some(([name]) => name === queryKey[0]);
}

export const persistOptions: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "toothnote.queryCache",
    throttleTime: 0,
  }),
  buster: CACHE_FORMAT_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: shouldPersistQuery,
    shouldDehydrateMutation: () => false,
  },
};

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}
