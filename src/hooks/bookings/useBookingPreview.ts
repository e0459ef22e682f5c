import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { type BookingPreview, type BookingPreviewInput, previewBooking } from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";

export function useBookingPreview(
  bookingInput: BookingPreviewInput,
): UseQueryResult<BookingPreview> {
  return useQuery({
    queryKey: queryKeys.bookingPreview(bookingInput),
    queryFn: async ({ signal }) => (await previewBooking({ body: bookingInput, signal })).data,
    // The email also depends on the profile, which is not in the key.
    gcTime: 0,
  });
}
