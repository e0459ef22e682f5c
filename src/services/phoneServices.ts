import type { AppConfig } from "./appConfig";
import { createCamera } from "./camera";
import { phoneHaptics } from "./haptics";
import { createIdentityProvider } from "./identityProvider";
import { phonePdfSharer } from "./pdfSharer";
import { nativePhotoCropper } from "./photoCropper";
import { cachePhotoFiles } from "./photoFiles";
import type { Services } from "./services";
import { secureSessionTokenStorage } from "./sessionTokenStorage";
import { createGoogleStaticMap } from "./staticMap";

export function createPhoneServices(config: AppConfig): Services {
  return {
    apiUrl: config.apiUrl,
    camera: createCamera(),
    haptics: phoneHaptics,
    identityProvider: createIdentityProvider(config),
    pdfSharer: phonePdfSharer,
    photoCropper: nativePhotoCropper,
    photoFiles: cachePhotoFiles,
    sessionTokenStorage: secureSessionTokenStorage,
    staticMap: createGoogleStaticMap(config.staticMap),
  };
}
