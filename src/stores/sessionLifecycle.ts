import type { SignInResult } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { queryKeys } from "@/api/queryKeys";
import { clearQueryCache, restoreQueryCache } from "@/api/queryPersistence";
import type { Services } from "@/services/services";

import { clearUserData } from "./clearUserData";
import { type SessionEndReason, useSessionStore } from "./sessionStore";

export async function restoreSession(services: Services): Promise<void> {
  // Android's Keystore throws when it has lost the key; the user then signs in again.
  const sessionToken = await services.sessionTokenStorage.readToken().catch(() => null);
  if (sessionToken === null) await clearUserData(services);
  else await restoreQueryCache();
  useSessionStore.setState({ isRestored: true, sessionToken });
}

export async function startSession(
  services: Services,
  { sessionToken, account }: SignInResult,
): Promise<void> {
  // A request that was in flight when the last session ended may have written to the cache since.
  await clearQueryCache();
  await services.sessionTokenStorage.writeToken(sessionToken);
  queryClient.setQueryData(queryKeys.account, account);
  useSessionStore.setState({ sessionToken, endReason: null });
}

/** The one exit for sign-out, account deletion and a rejected token. */
export async function endSession(services: Services, endReason: SessionEndReason): Promise<void> {
  useSessionStore.setState({ sessionToken: null, endReason });
  await clearUserData(services);
}
