import type { IconName } from "@/components/ui";
import type { PhotoIssue } from "@/helpers/capture/draftPhotos";

export const ISSUE_ICONS: Record<PhotoIssue, IconName> = {
  too_dark: "moon",
  blurred: "blur",
  wrong_slot: "target",
  no_mouth: "eyeOff",
  file_lost: "alert",
};
