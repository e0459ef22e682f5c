import Constants from "expo-constants";

/** The deployment's settings, which app.config.ts embeds at build time. */
export interface AppConfig {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  /** Apple's Services ID and Google's Web client ID. */
  clientIds: { apple: string; google: string };
  staticMap: { iosKey: string; androidKey: string; androidCertificateSha1: string };
}

export function getAppConfig(): AppConfig {
  const appConfig: AppConfig | undefined = Constants.expoConfig?.extra?.app;
  if (!appConfig) throw new Error("expoConfig.extra.app is missing; app.config.ts must set it");
  return appConfig;
}
