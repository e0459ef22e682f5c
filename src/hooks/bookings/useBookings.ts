import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { type BookingRequest, listBookings } from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";

const QUEUED_POLL_INTERVAL_MS = 1500;

/** The user's booking requests, newest first. Polls while any of them is queued. */
export function useBookings(): UseQueryResult<BookingRequest[]> {
  return useQuery({
    queryKey: queryKeys.bookings,
    queryFn: async ({ signal }) => (await listBookings({ signal })).data,
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => status === "queued") ? QUEUED_POLL_INTERVAL_MS : false,
  });
}
