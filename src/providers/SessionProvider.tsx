import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { configureHttpClient } from "@/api/httpClient";
import { useServices } from "@/services/services";
import { endSession, restoreSession } from "@/stores/sessionLifecycle";
import { useSessionStore } from "@/stores/sessionStore";

/** Connects the API client to the session, and renders `children` once that is restored. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const isSessionRestored = useSessionStore((state) => state.isRestored);

  useEffect(
    () =>
      configureHttpClient({
        apiUrl: services.apiUrl,
        getSessionToken: () => useSessionStore.getState().sessionToken,
        onSessionRejected: () => void endSession(services, "expired"),
      }),
    [services],
  );

  useEffect(() => void restoreSession(services), [services]);

  useEffect(() => {
    if (isSessionRestored) hideSplashScreen();
  }, [isSessionRestored]);

  return isSessionRestored ? children : null;
}
