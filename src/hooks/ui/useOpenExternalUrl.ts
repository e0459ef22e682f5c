import * as Linking from "expo-linking";
import { useTranslation } from "react-i18next";

import { showToast } from "@/stores/toastStore";

/** Returns a function that opens `url` outside the app, and shows a toast when no app can. */
export function useOpenExternalUrl(): (url: string, failureMessage?: string) => void {
  const { t } = useTranslation();
  return (url, failureMessage = t("links.openFailed")) => {
    Linking.openURL(url).catch(() => showToast(failureMessage, "error"));
  };
}
