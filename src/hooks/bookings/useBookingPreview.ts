import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { type BookingPreview, type BookingPreviewInput, previewBooking } from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";

export function useBookingPreview(draft: BookingPreviewInput): UseQueryResult<BookingPreview> {
  return useQuery({
    queryKey: queryKeys.bookingPreview(draft),
    queryFn: async ({ signal }) => (await previewBooking({ body: draft, signal })).data,
    // The email also depends on the profile, which is not in the key.
    gcTime: 0,
  });
}
