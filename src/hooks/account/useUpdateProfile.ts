import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { type Account, type ProfileInput, updateProfile } from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";
import { useServices } from "@/services/services";
import { deleteDraft } from "@/stores/reportDraftStore";

export function useUpdateProfile(): UseMutationResult<Account, Error, ProfileInput> {
  const queryClient = useQueryClient();
  const { photoFiles } = useServices();
  return useMutation({
    mutationFn: async (profile) => (await updateProfile({ body: profile })).data,
    onSuccess: async (account) => {
      const previousAccount = queryClient.getQueryData<Account>(queryKeys.account);
      const hasAgeGroupChanged = previousAccount?.isMinor !== account.isMinor;
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      if (hasAgeGroupChanged) {
        // Questions and NHS availability depend on the age group.
        queryClient.removeQueries({ queryKey: queryKeys.questions });
        await queryClient.invalidateQueries({ refetchType: "none" });
      }
      queryClient.setQueryData(queryKeys.account, account);
      // The server has discarded its unfinished reports in the same two cases.
      if (hasAgeGroupChanged || !account.hasHealthDataConsent) await deleteDraft(photoFiles);
    },
  });
}
