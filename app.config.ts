import type { ConfigContext, ExpoConfig } from "expo/config";

import type { AppConfig } from "./src/services/appConfig";

function readVariable(name: string): string {
  const { [name]: value = "" } = { ...process.env };
  if (value.trim() === "") throw new Error(`${name} must be set for a release build`);
  return value.trim();
}

function readApiUrl(): string {
  const apiUrl = readVariable("API_URL");
  if (!apiUrl.startsWith("https://")) {
    throw new Error(`API_URL must start with "https://", received "${apiUrl}"`);
  }
  return apiUrl.replace(/\/+$/, "");
}

function readAppConfig(): AppConfig {
  return {
    apiUrl: readApiUrl(),
    clientIds: { apple: readVariable("APPLE_CLIENT_ID"), google: readVariable("GOOGLE_CLIENT_ID") },
    staticMap: {
      iosKey: readVariable("MAPS_STATIC_IOS_KEY"),
      androidKey: readVariable("MAPS_STATIC_ANDROID_KEY"),
      androidCertificateSha1: readVariable("ANDROID_CERTIFICATE_SHA1").replaceAll(":", ""),
    },
  };
}

/** Adds the deployment's settings to app.json. */
export default function createExpoConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    ios: {
      ...config.ios,
      infoPlist: {
        ...config.ios?.infoPlist,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          // A development build reaches Metro and the dev server over HTTP, by IP address.
          NSAllowsLocalNetworking: process.env.EAS_BUILD_PROFILE === "development",
        },
      },
    },
    extra: {
      ...config.extra,
      app: readAppConfig(),
      eas: { projectId: process.env.EAS_PROJECT_ID },
    },
  };
}
