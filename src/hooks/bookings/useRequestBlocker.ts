import type { Practice } from "@/api/generated";
import { getRequestBlocker, type RequestBlocker } from "@/helpers/bookings/requestBlocker";
import { useCurrentTime } from "@/hooks/ui/useCurrentTime";

import { useBookings } from "./useBookings";

export function useRequestBlocker(practice: Practice): RequestBlocker | null {
  const { data: bookings = [] } = useBookings();
  return getRequestBlocker(practice, bookings, useCurrentTime());
}
