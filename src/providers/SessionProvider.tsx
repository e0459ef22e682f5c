import { useIsRestoring } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { configureHttpClient } from "@/api/httpClient";
import { useServices } from "@/services/services";
import { endSession, restoreSession } from "@/stores/sessionLifecycle";
import { useSessionStore } from "@/stores/sessionStore";

/** Connects the API client to the session, and renders `children` once that is restored. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const isCacheRestoring = useIsRestoring();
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

  // Without a token, restoreSession clears the cache, so the cache has to be restored first.
  useEffect(() => {
    if (!isCacheRestoring) void restoreSession(services);
  }, [isCacheRestoring, services]);

  useEffect(() => {
    if (isSessionRestored) hideSplashScreen();
  }, [isSessionRestored]);

  return isSessionRestored ? children : null;
}
