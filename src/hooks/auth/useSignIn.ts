import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { type AuthProvider, signInWithApple, signInWithGoogle } from "@/api/generated";
import { useServices } from "@/services/services";
import { startSession } from "@/stores/sessionLifecycle";

const SIGN_IN_REQUESTS = { apple: signInWithApple, google: signInWithGoogle };

/** A cancelled sign-in succeeds without starting a session. */
export function useSignIn(): UseMutationResult<void, Error, AuthProvider> {
  const services = useServices();
  return useMutation({
    mutationFn: async (provider) => {
      const credential = await services.identityProvider.requestCredential(provider);
      if (!credential) return;
      const { data: signInResult } = await SIGN_IN_REQUESTS[provider]({ body: credential });
      await startSession(services, signInResult);
    },
  });
}
