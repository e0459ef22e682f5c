import * as Linking from "expo-linking";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { type Address, formatAddress } from "@/helpers/practices/formatAddress";
import { useOpenExternalUrl } from "@/hooks/ui/useOpenExternalUrl";

const FALLBACK_URL_PREFIX = "https://www.google.com/maps/dir/?api=1&destination=";
const MAPS_APP_URL_PREFIX = Platform.select({
  ios: "https://maps.apple.com/?daddr=",
  android: "geo:0,0?q=",
  default: FALLBACK_URL_PREFIX,
});

/** Returns a function that opens `address` in the phone's maps app or, without one, its browser. */
export function useOpenDirections(address: Address): () => void {
  const { t } = useTranslation("practices");
  const openExternalUrl = useOpenExternalUrl();
  const destination = encodeURIComponent(formatAddress(address));
  return () => {
    Linking.openURL(MAPS_APP_URL_PREFIX + destination).catch(() =>
      openExternalUrl(FALLBACK_URL_PREFIX + destination, t("page.directionsFailed")),
    );
  };
}
