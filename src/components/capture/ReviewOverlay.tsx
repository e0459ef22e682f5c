import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PhotoSlot } from "@/api/generated";
import type { PhotoIssue } from "@/helpers/capture/draftPhotos";

import { DraftPhotoImage } from "./DraftPhotoImage";
import { ISSUE_ICONS } from "./issueIcons";
import { ViewfinderCaption } from "./ViewfinderCaption";

interface ReviewOverlayProps {
  slot: PhotoSlot;
  fileName: string;
  issue: PhotoIssue | null;
}

export function ReviewOverlay({ slot, fileName, issue }: ReviewOverlayProps): ReactElement {
  const { t } = useTranslation("capture");
  return (
    <View className="absolute inset-0 bg-sunken">
      <DraftPhotoImage slot={slot} fileName={fileName} />
      {issue ? (
        <ViewfinderCaption
          label={t(`issues.${issue}.label`)}
          icon={ISSUE_ICONS[issue]}
          color="watch"
        />
      ) : (
        <ViewfinderCaption label={t("captions.usable")} icon="checkCircleFilled" color="brand" />
      )}
    </View>
  );
}
