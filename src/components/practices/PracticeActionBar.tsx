import { useRouter } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Practice } from "@/api/generated";
import { ActionBar } from "@/components/app";
import { Button } from "@/components/ui";
import type { RequestBlocker } from "@/helpers/bookings/requestBlocker";
import { useOpenDirections } from "@/hooks/practices/useOpenDirections";
import { useOpenExternalUrl } from "@/hooks/ui/useOpenExternalUrl";

interface PracticeActionBarProps {
  practice: Practice;
  reportId?: string;
  blocker: RequestBlocker | null;
}

/** Offers the request form or, when a request is blocked, the most useful alternative. */
export function PracticeActionBar({
  practice,
  reportId,
  blocker,
}: PracticeActionBarProps): ReactElement {
  const { t } = useTranslation("practices", { keyPrefix: "page" });
  const router = useRouter();
  const openDirections = useOpenDirections(practice);
  const openExternalUrl = useOpenExternalUrl();
  const { id, websiteUrl } = practice;

  function getButtonProps(): ComponentProps<typeof Button> {
    if (!blocker) {
      return {
        label: t("request"),
        icon: "calendar",
        onPress: () =>
          router.navigate({ pathname: "/practices/[id]/request", params: { id, reportId } }),
      };
    }
    if (blocker.code === "not_listed") {
      return { label: t("findAnother"), onPress: () => router.dismissTo("/clinics") };
    }
    if (blocker.code === "duplicate_booking") {
      return {
        label: t("viewRequest"),
        variant: "soft",
        onPress: () => router.dismissTo("/bookings"),
      };
    }
    if (websiteUrl) {
      return {
        label: t("visitWebsite"),
        trailingIcon: "externalLink",
        onPress: () => openExternalUrl(websiteUrl),
      };
    }
    return { label: t("getDirections"), icon: "directions", onPress: openDirections };
  }

  return (
    <ActionBar>
      <Button {...getButtonProps()} />
    </ActionBar>
  );
}
