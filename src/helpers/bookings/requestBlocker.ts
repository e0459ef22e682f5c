import type { Dayjs } from "dayjs";

import type { BookingRequest, Practice } from "@/api/generated";

export type RequestBlocker =
  | { code: "not_listed" }
  | { code: "no_booking_email" }
  | { code: "duplicate_booking"; nextRequestAt: string };

/** Returns the reason for which the server would refuse a request to `practice`, if any. */
export function getRequestBlocker(
  practice: Practice,
  bookings: BookingRequest[],
  now: Dayjs,
): RequestBlocker | null {
  if (!practice.isListed) return { code: "not_listed" };
  if (!practice.acceptsRequests) return { code: "no_booking_email" };
  for (const { practiceId, nextRequestAt } of bookings) {
    if (practiceId === practice.id && nextRequestAt && now.isBefore(nextRequestAt)) {
      return { code: "duplicate_booking", nextRequestAt };
    }
  }
  return null;
}
