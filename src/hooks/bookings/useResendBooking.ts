import { type BookingRequest, resendBooking } from "@/api/generated";

import { type BookingMutation, useQueueBooking } from "./useQueueBooking";

export function useResendBooking({ id, practiceId }: BookingRequest): BookingMutation<void> {
  return useQueueBooking(practiceId, () => resendBooking({ path: { id } }));
}
