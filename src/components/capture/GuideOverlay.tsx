import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PhotoSlot } from "@/api/generated";
import { Text } from "@/components/ui";
import type { PhotoIssue } from "@/helpers/capture/draftPhotos";
import type { Shutter } from "@/hooks/capture/useShutter";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { ISSUE_ICONS } from "./issueIcons";
import { SlotDrawing } from "./SlotDrawing";
import { ViewfinderCaption, type ViewfinderCaptionProps } from "./ViewfinderCaption";

interface GuideOverlayProps {
  slot: PhotoSlot;
  /** Why the slot's last photo was rejected. */
  previousIssue: PhotoIssue | null;
  isCameraReady: boolean;
  shutter: Shutter;
}

/** Covers the live preview as its sibling, because CameraView takes no children. */
export function GuideOverlay({
  slot,
  previousIssue,
  isCameraReady,
  shutter,
}: GuideOverlayProps): ReactElement {
  const { t } = useTranslation("capture");

  function getCaption(): ViewfinderCaptionProps {
    if (shutter.status === "capturing") return { label: t("captions.checking") };
    if (shutter.status === "countingDown") return { label: t("captions.holdStill"), icon: "timer" };
    if (shutter.status === "failed")
      return { label: t("captions.failed"), icon: "alert", color: "concern" };
    if (!isCameraReady) return { label: t("captions.starting") };
    if (previousIssue === null) return { label: t("captions.light"), icon: "sun" };
    return {
      label: t(`issues.${previousIssue}.reminder`),
      icon: ISSUE_ICONS[previousIssue],
      color: "watch",
    };
  }

  const caption = getCaption();
  useAnnouncement(
    shutter.status === "capturing" || shutter.status === "failed" ? caption.label : undefined,
  );

  return (
    <View className="absolute inset-0 items-center justify-center bg-black/20">
      <SlotDrawing slot={slot} variant="guide" />
      {shutter.remainingSeconds !== null && (
        <View className="absolute h-24 w-24 items-center justify-center rounded-full bg-black/70">
          <Text role="timer" allowFontScaling={false} className="text-6xl font-bold">
            {shutter.remainingSeconds}
          </Text>
        </View>
      )}
      <ViewfinderCaption {...caption} />
    </View>
  );
}
