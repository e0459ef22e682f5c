import "./global.css";

import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement, ReactNode } from "react";

import { AppProviders } from "@/providers/AppProviders";
import type { Services } from "@/services/services";

// SessionProvider hides the splash screen once the session and the cache are restored.
void preventAutoHideAsync();

const routeContext = require.context("./app");

interface AppRootProps {
  services: Services;
  /** Rendered above the routes, for a service that has its own interface. */
  children?: ReactNode;
}

export function AppRoot({ services, children }: AppRootProps): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
