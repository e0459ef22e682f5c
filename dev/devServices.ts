import { createPhoneServices } from "@/services/phoneServices";
import type { Services } from "@/services/services";

import { browserPdfSharer } from "./browserPdfSharer";
import { browserPhotoFiles } from "./browserPhotoFiles";
import { browserSessionTokenStorage } from "./browserSessionTokenStorage";
import { devCamera } from "./camera/devCamera";
import { devConfig, isBrowserPreview } from "./devConfig";
import { drawnStaticMap } from "./drawnStaticMap";
import { testLoginIdentityProvider } from "./signIn/testLoginIdentityProvider";

/** Stand-ins for what the browser preview lacks. */
const browserServices: Partial<Services> = {
  haptics: { playCue: () => undefined },
  pdfSharer: browserPdfSharer,
  photoFiles: browserPhotoFiles,
  sessionTokenStorage: browserSessionTokenStorage,
};

export const devServices: Services = {
  ...createPhoneServices(devConfig),
  camera: devCamera,
  identityProvider: testLoginIdentityProvider,
  ...(devConfig.staticMap.iosKey === "" && { staticMap: drawnStaticMap }),
  ...(isBrowserPreview && browserServices),
};
