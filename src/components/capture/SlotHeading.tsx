import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PhotoSlot } from "@/api/generated";
import { Text } from "@/components/ui";
import type { DraftPhoto } from "@/helpers/capture/draftPhotos";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useIsShortScreen } from "@/hooks/ui/useIsShortScreen";

interface SlotHeadingProps {
  slot: PhotoSlot;
  photo: DraftPhoto;
}

/** Says how to take the photo or, once it is taken, what to check or improve. */
export function SlotHeading({ slot, photo: { fileName, issue } }: SlotHeadingProps): ReactElement {
  const { t } = useTranslation("capture");
  const isShortScreen = useIsShortScreen();
  const isRejected = fileName !== null && issue !== null;
  const title = isRejected ? t(`issues.${issue}.title`) : t(`slots.${slot}.name`);
  const description = isRejected
    ? t(`issues.${issue}.advice`)
    : t(`slots.${slot}.${fileName === null ? "instruction" : "reviewPrompt"}`);
  useAnnouncement(`${title}. ${description}`);

  // The description reserves two lines, so that the viewfinder stays where it is between states.
  return (
    <View className={isShortScreen ? "items-center" : "items-center gap-2 pt-3"}>
      <Text role="heading" variant={isShortScreen ? "heading" : "title"} className="text-center">
        {title}
      </Text>
      <Text
        variant={isShortScreen ? "secondary" : "body"}
        color="muted"
        className={isShortScreen ? "min-h-10 text-center" : "min-h-12 max-w-80 text-center"}
      >
        {description}
      </Text>
    </View>
  );
}
