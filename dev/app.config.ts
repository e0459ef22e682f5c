import type { ExpoConfig } from "expo/config";

import releaseConfig from "../app.json";

// Asset paths in app.json are relative to the repository root.
const config: ExpoConfig = JSON.parse(
  JSON.stringify(releaseConfig.expo).replaceAll('"./assets/', '"../assets/'),
);

export default {
  ...config,
  platforms: ["ios", "android", "web"],
  web: { output: "single", lang: "en-GB" },
  experiments: { typedRoutes: false },
} satisfies ExpoConfig;
