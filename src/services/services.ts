import { createContext, use } from "react";

import type { CameraService } from "./camera";
import type { Haptics } from "./haptics";
import type { IdentityProvider } from "./identityProvider";
import type { PdfSharer } from "./pdfSharer";
import type { PhotoCropper } from "./photoCropper";
import type { PhotoFiles } from "./photoFiles";
import type { SessionTokenStorage } from "./sessionTokenStorage";
import type { StaticMap } from "./staticMap";

/** Everything that an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  camera: CameraService;
  haptics: Haptics;
  identityProvider: IdentityProvider;
  pdfSharer: PdfSharer;
  photoCropper: PhotoCropper;
  photoFiles: PhotoFiles;
  sessionTokenStorage: SessionTokenStorage;
  staticMap: StaticMap;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices must be called below AppProviders");
  return services;
}
