import { createContext, use } from "react";

import type { IdentityProvider } from "./identityProvider";
import type { SessionTokenStorage } from "./sessionTokenStorage";

/** Everything that an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  identityProvider: IdentityProvider;
  sessionTokenStorage: SessionTokenStorage;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices must be called below AppProviders");
  return services;
}
