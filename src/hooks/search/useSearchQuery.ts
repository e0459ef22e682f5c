import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { waitForMs } from "@/helpers/timing/timers";

const DEBOUNCE_DELAY_MS = 150;

/**
 * Runs a debounced search, showing the previous results meanwhile. `queryKey` must contain the
 * search text, so that a late response cannot replace the results of a newer search.
 */
export function useSearchQuery<Result>(
  queryKey: QueryKey,
  sendRequest: (signal: AbortSignal) => Promise<{ data: Result[] }>,
): UseQueryResult<Result[]> {
  return useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      // A change of queryKey during the delay aborts signal, and axios then sends nothing.
      await waitForMs(DEBOUNCE_DELAY_MS);
      return (await sendRequest(signal)).data;
    },
    placeholderData: keepPreviousData,
  });
}
