import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { deleteAccount } from "@/api/generated";
import { useServices } from "@/services/services";
import { endSession } from "@/stores/sessionLifecycle";

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      await deleteAccount();
      await endSession(services, "accountDeleted");
    },
  });
}
