import Constants from "expo-constants";
import type { ImageSource } from "expo-image";
import { Platform } from "react-native";

import { COLORS, type ColorScheme } from "@/tokens/colors";

import type { AppConfig } from "./appConfig";

const MAPS_STATIC_URL = "https://maps.googleapis.com/maps/api/staticmap";
const MAX_IMAGE_WIDTH = 640;
const STREET_ZOOM = 16;
const DISTRICT_ZOOM = 12;

export interface MapView {
  lat: number;
  lng: number;
  /** Shows the district around the coordinates, without a marker. */
  isApproximate: boolean;
  /** In points. `height` must not exceed `width`. */
  width: number;
  height: number;
  colorScheme: ColorScheme;
}

export interface StaticMap {
  getImageSource: (view: MapView) => ImageSource;
}

function formatColor(hexColor: string): string {
  return `color:${hexColor.replace("#", "0x")}`;
}

const HIDE_BUSINESSES_STYLE = "feature:poi.business|visibility:off";

const MAP_STYLES: Record<ColorScheme, string[]> = {
  light: [HIDE_BUSINESSES_STYLE],
  dark: ["invert_lightness:true|saturation:-50", HIDE_BUSINESSES_STYLE],
};

/** Builds the Maps Static API's query, without the key. */
export function buildMapQuery(view: MapView): URLSearchParams {
  const center = `${view.lat},${view.lng}`;
  // The API clamps each dimension separately, which would change the aspect ratio.
  const sizeFactor = Math.min(1, MAX_IMAGE_WIDTH / view.width);
  const query = new URLSearchParams({
    center,
    zoom: String(view.isApproximate ? DISTRICT_ZOOM : STREET_ZOOM),
    size: `${Math.round(view.width * sizeFactor)}x${Math.round(view.height * sizeFactor)}`,
    scale: "2",
  });
  if (!view.isApproximate) {
    query.append("markers", `${formatColor(COLORS[view.colorScheme].brand)}|${center}`);
  }
  for (const style of MAP_STYLES[view.colorScheme]) query.append("style", style);
  return query;
}

/** Returns the platform's key, with the headers that its application restriction checks. */
function getCredentials(config: AppConfig["staticMap"]): {
  key: string;
  headers: Record<string, string>;
} {
  const { ios, android } = Constants.expoConfig ?? {};
  if (Platform.OS === "ios") {
    return {
      key: config.iosKey,
      headers: { "X-Ios-Bundle-Identifier": ios?.bundleIdentifier ?? "" },
    };
  }
  return {
    key: config.androidKey,
    headers: {
      "X-Android-Package": android?.package ?? "",
      "X-Android-Cert": config.androidCertificateSha1,
    },
  };
}

export function createGoogleStaticMap(config: AppConfig["staticMap"]): StaticMap {
  const { key, headers } = getCredentials(config);
  return {
    getImageSource(view) {
      const query = buildMapQuery(view);
      query.append("key", key);
      return { uri: `${MAPS_STATIC_URL}?${query}`, headers };
    },
  };
}
