import { revokeSession } from "@/api/generated";
import { useServices } from "@/services/services";
import { endSession } from "@/stores/sessionLifecycle";
import { useSessionStore } from "@/stores/sessionStore";

/** Returns a function that signs out at once, with or without a connection. */
export function useSignOut(): () => void {
  const services = useServices();
  const sessionToken = useSessionStore((state) => state.sessionToken) ?? undefined;
  // A token whose revocation fails exists nowhere on the device, and expires on the server.
  return () =>
    void Promise.allSettled([
      revokeSession({ auth: sessionToken }),
      endSession(services, "signedOut"),
    ]);
}
