import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Question } from "@/api/generated";
import { IconDisc, type IconName, Text } from "@/components/ui";
import { useIsShortScreen } from "@/hooks/ui/useIsShortScreen";

/** Keyed by question id. Any other question has the tooth icon. */
const QUESTION_ICONS: Record<string, IconName> = {
  urgentSigns: "shieldHealth",
  sensitivity: "snowflake",
  painAreas: "target",
  bleedingGums: "drop",
  lastVisit: "calendar",
  brushing: "smile",
  sugar: "cake",
  tobacco: "smoke",
  concerns: "checklist",
  priority: "pin",
};

export function QuestionHeading({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation("questionnaire");
  const isShortScreen = useIsShortScreen();
  return (
    <View className="gap-2 pb-4">
      {!isShortScreen && (
        <IconDisc
          icon={QUESTION_ICONS[question.id] ?? "tooth"}
          size="large"
          className="mb-1 mt-2"
        />
      )}
      <Text role="heading" variant={isShortScreen ? "heading" : "title"}>
        {question.title}
      </Text>
      <Text variant={isShortScreen ? "secondary" : "body"} color="muted">
        {[question.hint, t(`instructions.${question.kind}`)].filter(Boolean).join(" ")}
      </Text>
    </View>
  );
}
