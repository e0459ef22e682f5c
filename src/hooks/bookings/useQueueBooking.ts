import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { BookingRequest } from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";
import { useServices } from "@/services/services";
import { showToast } from "@/stores/toastStore";

export interface BookingMutation<Input> {
  /** Does nothing while a call for the same practice is in flight. */
  queueBooking: (input: Input) => void;
  isPending: boolean;
  isSuccess: boolean;
  error: Error | null;
}

/** Wraps an API call that queues a new or resent request, with its cache update and its toast. */
export function useQueueBooking<Input = void>(
  practiceId: string,
  sendRequest: (input: Input) => Promise<{ data: BookingRequest }>,
): BookingMutation<Input> {
  const { t } = useTranslation("bookings");
  const { haptics } = useServices();
  const queryClient = useQueryClient();
  const mutationKey = ["queueBooking", practiceId];
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationKey,
    mutationFn: async (input: Input) => (await sendRequest(input)).data,
    onSuccess: (booking) => {
      queryClient.setQueryData<BookingRequest[]>(
        queryKeys.bookings,
        (bookings) => bookings && [booking, ...bookings.filter(({ id }) => id !== booking.id)],
      );
      haptics.playCue("success");
      showToast(t("queuedToast", { practiceName: booking.practiceName }));
    },
    // A refusal means that the cached practice or requests are stale.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.practice(practiceId) }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.bookings }),
  });

  function queueBooking(input: Input): void {
    // A second tap can arrive before isPending has rendered.
    if (queryClient.isMutating({ mutationKey }) === 0) mutate(input);
  }

  return { queueBooking, isPending, isSuccess, error };
}
