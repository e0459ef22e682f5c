import { QueryClient } from "@tanstack/react-query";

import { isTransientError } from "./apiError";
import { PERSISTED_QUERY_KEYS } from "./queryKeys";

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
