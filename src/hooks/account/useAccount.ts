import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { type Account, getAccount } from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";
import { useIsSignedIn } from "@/stores/sessionStore";

export function useAccount(): UseQueryResult<Account> {
  return useQuery({
    queryKey: queryKeys.account,
    queryFn: async ({ signal }) => (await getAccount({ signal })).data,
    enabled: useIsSignedIn(),
  });
}
