import Constants from "expo-constants";
import { Platform } from "react-native";

import type { AppConfig } from "@/services/appConfig";

const LOOPBACK_HOST = "127.0.0.1";
/** The Android emulator's alias for the development machine's loopback interface. */
const ANDROID_EMULATOR_HOST = "10.0.2.2";

export const isBrowserPreview = Platform.OS === "web";

function getServerHost(): string {
  const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? LOOPBACK_HOST;
  if (host !== LOOPBACK_HOST && host !== "localhost") return host;
  return Platform.OS === "android" ? ANDROID_EMULATOR_HOST : LOOPBACK_HOST;
}

function getServerPort(): number {
  // Playwright sets this key, so that one export serves runs on any port.
  const portOverride = isBrowserPreview ? localStorage.getItem("dev.serverPort") : null;
  return Number(portOverride ?? process.env.EXPO_PUBLIC_SERVER_PORT ?? 4000);
}

const mapsStaticKey = process.env.EXPO_PUBLIC_MAPS_STATIC_KEY ?? "";

/** The origin of the server's stand-ins: identity provider, mail inbox and map image. */
export const standInUrl = `http://${getServerHost()}:${getServerPort() + 1}`;

export const devConfig: AppConfig = {
  apiUrl: `http://${getServerHost()}:${getServerPort()}`,
  clientIds: { apple: "", google: "" },
  staticMap: { iosKey: mapsStaticKey, androidKey: mapsStaticKey, androidCertificateSha1: "" },
};
