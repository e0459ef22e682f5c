import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { ScreenHeader } from "@/components/app";
import { IconButton } from "@/components/ui";
import { useSystemBack } from "@/hooks/questionnaire/useSystemBack";

interface StepHeaderProps {
  title?: string;
  /** Draws `count` segments, filled up to and including `index`. */
  progress?: { index: number; count: number };
  /** Serves the Back button, Android Back and the iOS swipe. Without it, those leave the flow. */
  onBack?: () => void;
}

/** The header of each screen of the new-report flow. Closing keeps the draft. */
export function StepHeader({ title, progress, onBack }: StepHeaderProps): ReactElement {
  const { t } = useTranslation("questionnaire");
  const router = useRouter();
  useSystemBack(onBack);
  return (
    <>
      <ScreenHeader
        title={title}
        leading={onBack ? "back" : "none"}
        onLeadingPress={onBack}
        trailing={
          <IconButton
            icon="close"
            label={t("saveAndClose")}
            onPress={() => router.dismissTo("/")}
          />
        }
      />
      {progress && (
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={progress.count}
          aria-valuenow={progress.index + 1}
          className="flex-row gap-1 px-4 pb-2"
        >
          {Array.from({ length: progress.count }, (_, index) => (
            <View
              key={index}
              className={twMerge(
                "h-1 flex-1 rounded-full",
                index <= progress.index ? "bg-brand-graphic" : "bg-divider",
              )}
            />
          ))}
        </View>
      )}
    </>
  );
}
