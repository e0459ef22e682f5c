import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { PhotoSlot } from "@/api/generated";
import { useServices } from "@/services/services";

interface DraftPhotoImageProps {
  slot: PhotoSlot;
  fileName: string;
}

/** Fills its parent. It is not cached, so deleting the file leaves no copy. */
export function DraftPhotoImage({ slot, fileName }: DraftPhotoImageProps): ReactElement {
  const { t } = useTranslation("capture");
  const { photoFiles } = useServices();
  return (
    <Image
      accessible
      accessibilityLabel={t("photoLabel", { name: t(`slots.${slot}.name`) })}
      source={{ uri: photoFiles.getPhotoUri(fileName) }}
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
