import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Query } from "@tanstack/react-query";
import {
  type PersistQueryClientOptions,
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";

import { queryClient } from "./queryClient";
import { PERSISTED_QUERY_KEYS } from "./queryKeys";

export const QUERY_CACHE_KEY = "toothnote.queryCache";
const CACHE_FORMAT_VERSION = "1";

// The default predicate requires status "success", which drops saved data after a failed refetch.
function shouldPersistQuery({ queryKey, state }: Query): boolean {
  return state.data !== undefined && PERSISTED_QUERY_KEYS.some(([name]) => name === queryKey[0]);
}

const persistOptions: PersistQueryClientOptions = {
  queryClient,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: QUERY_CACHE_KEY,
    throttleTime: 0,
  }),
  buster: CACHE_FORMAT_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: shouldPersistQuery,
    shouldDehydrateMutation: () => false,
  },
};

export async function restoreQueryCache(): Promise<void> {
  // The library deletes an unreadable cache before it rethrows; the server has the same data.
  await persistQueryClientRestore(persistOptions).catch(() => undefined);
}

/**
 * Saves the cache when a persisted query changes, and returns the unsubscribe function. The
 * library's own subscription would serialize every report on each search keystroke and poll.
 */
export function subscribeToQueryCache(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const hasChanged =
      event.type === "updated" && ["success", "invalidate"].includes(event.action.type);
    if (hasChanged && shouldPersistQuery(event.query)) void persistQueryClientSave(persistOptions);
  });
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  // Saving the empty cache supersedes a pending write, which removeClient would not.
  await persistQueryClientSave(persistOptions);
}
