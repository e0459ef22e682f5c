import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PhotoSlot } from "@/api/generated";
import { Button, Text } from "@/components/ui";
import { canSkipPhoto, type DraftPhoto } from "@/helpers/capture/draftPhotos";
import { confirmPhoto } from "@/hooks/capture/photoNavigation";
import { useIsLargeText } from "@/hooks/ui/useIsLargeText";
import { useServices } from "@/services/services";
import { deleteDraftPhoto } from "@/stores/reportDraftStore";

interface ReviewActionsProps {
  slot: PhotoSlot;
  photo: DraftPhoto;
}

/** Has the same minimum height as CameraControls, which it replaces. */
export function ReviewActions({ slot, photo }: ReviewActionsProps): ReactElement {
  const { t } = useTranslation("capture");
  const { photoFiles } = useServices();
  const isLargeText = useIsLargeText();
  const isUsable = photo.issue === null;
  const canSkip = canSkipPhoto(photo);
  return (
    <View className="min-h-24 justify-center gap-2">
      {canSkip && (
        <Text variant="caption" color="muted" className="text-center">
          {t("review.skipNote")}
        </Text>
      )}
      <View className={isLargeText ? "gap-2" : "flex-row gap-3"}>
        {canSkip && (
          <Button
            label={t("review.useAnyway")}
            variant="soft"
            tone="neutral"
            className="grow"
            onPress={() => confirmPhoto(slot)}
          />
        )}
        <Button
          label={t("review.retake")}
          icon="refresh"
          variant={isUsable ? "soft" : "solid"}
          tone={isUsable ? "neutral" : "brand"}
          className="grow"
          onPress={() => deleteDraftPhoto(photoFiles, slot)}
        />
        {isUsable && (
          <Button
            label={t("review.use")}
            icon="check"
            className="grow"
            onPress={() => confirmPhoto(slot)}
          />
        )}
      </View>
    </View>
  );
}
