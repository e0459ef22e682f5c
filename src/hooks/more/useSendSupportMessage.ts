import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { createFeedback, type FeedbackInput } from "@/api/generated";

export function useSendSupportMessage(): UseMutationResult<unknown, Error, FeedbackInput> {
  return useMutation({ mutationFn: (message) => createFeedback({ body: message }) });
}
