import { createPhoneServices } from "@/services/phoneServices";
import type { Services } from "@/services/services";

import { browserSessionTokenStorage } from "./browserSessionTokenStorage";
import { devConfig, isBrowserPreview } from "./devConfig";
import { testLoginIdentityProvider } from "./signIn/testLoginIdentityProvider";

/** Stand-ins for what the browser preview lacks. */
const browserServices: Partial<Services> = {
  sessionTokenStorage: browserSessionTokenStorage,
};

export const devServices: Services = {
  ...createPhoneServices(devConfig),
  identityProvider: testLoginIdentityProvider,
  ...(isBrowserPreview && browserServices),
};
