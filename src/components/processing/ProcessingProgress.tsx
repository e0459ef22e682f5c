import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "@/components/app";
import { StepHeader } from "@/components/questionnaire/StepHeader";
import { ARCH_TOOTH_COUNT, ArchIllustration } from "@/components/teeth/ArchIllustration";
import { Icon, Text } from "@/components/ui";
import {
  computeCompletedFraction,
  type SubmissionProgress,
} from "@/helpers/processing/submissionProgress";
import { useAnimatedCount } from "@/hooks/processing/useAnimatedCount";
import { useActiveDraft } from "@/hooks/questionnaire/useActiveDraft";
import { useIsShortScreen } from "@/hooks/ui/useIsShortScreen";

import { StageList } from "./StageList";

function ProgressArch({ completedFraction }: { completedFraction: number }): ReactElement {
  const { t } = useTranslation("processing");
  const isShortScreen = useIsShortScreen();
  const filledToothCount = useAnimatedCount(Math.round(completedFraction * ARCH_TOOTH_COUNT));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("title")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * completedFraction)}
      className="items-center"
    >
      <ArchIllustration
        variant="processing"
        width={isShortScreen ? 168 : 264}
        filledToothCount={filledToothCount}
      />
    </View>
  );
}

export function ProcessingProgress({ progress }: { progress: SubmissionProgress }): ReactElement {
  const { t } = useTranslation("processing");
  const { mode } = useActiveDraft();
  return (
    <Screen header={<StepHeader />} contentClassName="pt-0">
      <View className="grow justify-center gap-6">
        <ProgressArch completedFraction={computeCompletedFraction(progress)} />
        <View className="gap-1">
          <Text role="heading" variant="title" className="text-center">
            {t("title")}
          </Text>
          <Text color="muted" className="text-center">
            {t("description")}
          </Text>
        </View>
        <StageList mode={mode} progress={progress} />
      </View>
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon name="lock" size={16} color="muted" />
        <Text variant="secondary" color="muted" className="shrink">
          {t(`privacy.${mode}`)}
        </Text>
      </View>
    </Screen>
  );
}
