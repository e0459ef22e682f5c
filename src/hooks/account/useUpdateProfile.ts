import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { type Account, type ProfileInput, updateProfile } from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";

export function useUpdateProfile(): UseMutationResult<Account, Error, ProfileInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (profile) => (await updateProfile({ body: profile })).data,
    onSuccess: async (account) => {
      const previousAccount = queryClient.getQueryData<Account>(queryKeys.account);
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      if (previousAccount?.isMinor !== account.isMinor) {
        // Questions and NHS availability depend on the age group.
        queryClient.removeQueries({ queryKey: queryKeys.questions });
        await queryClient.invalidateQueries({ refetchType: "none" });
      }
      queryClient.setQueryData(queryKeys.account, account);
    },
  });
}
