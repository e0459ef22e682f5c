import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionBar, Screen } from "@/components/app";
import { StepHeader } from "@/components/questionnaire/StepHeader";
import { Button, Notice, Text } from "@/components/ui";
import { PHOTO_SLOTS } from "@/helpers/capture/draftPhotos";
import { returnToQuestions } from "@/hooks/capture/photoNavigation";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useIsShortScreen } from "@/hooks/ui/useIsShortScreen";

import { PhotoTips } from "./PhotoTips";
import { SlotDrawing } from "./SlotDrawing";

interface CaptureIntroProps {
  isRequesting: boolean;
  onContinue: () => void;
}

/** The tips and the privacy promise, which come before the system's permission prompt. */
export function CaptureIntro({ isRequesting, onContinue }: CaptureIntroProps): ReactElement {
  const { t } = useTranslation("capture");
  const isShortScreen = useIsShortScreen();
  useAnnouncement(t("intro.title"));
  return (
    <Screen
      header={<StepHeader title={t("title")} onBack={returnToQuestions} />}
      footer={
        <ActionBar>
          <Button
            label={t("intro.action")}
            icon="camera"
            isBusy={isRequesting}
            onPress={onContinue}
          />
        </ActionBar>
      }
      contentClassName="gap-4"
    >
      <Text role="heading" variant={isShortScreen ? "heading" : "title"}>
        {t("intro.title")}
      </Text>
      <View className="flex-row gap-2">
        {PHOTO_SLOTS.map((slot) => (
          <View key={slot} className="flex-1 gap-2">
            <View className="aspect-square items-center justify-center rounded-2xl bg-brand-tint">
              <SlotDrawing slot={slot} variant="solid" />
            </View>
            <Text
              variant="secondary"
              maxFontSizeMultiplier={1.75}
              className="text-center font-semibold"
            >
              {t(`slots.${slot}.name`)}
            </Text>
          </View>
        ))}
      </View>
      <Notice icon="lock" title={t("intro.privacyTitle")} message={t("intro.privacyMessage")} />
      <PhotoTips />
    </Screen>
  );
}
