import type { AppConfig } from "./appConfig";
import { createIdentityProvider } from "./identityProvider";
import type { Services } from "./services";
import { secureSessionTokenStorage } from "./sessionTokenStorage";

export function createPhoneServices(config: AppConfig): Services {
  return {
    apiUrl: config.apiUrl,
    identityProvider: createIdentityProvider(config),
    sessionTokenStorage: secureSessionTokenStorage,
  };
}
