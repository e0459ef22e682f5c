import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NumberDisc, RowGroup, SectionHeading, Text } from "@/components/ui";

export function QuestionsSection({ questions }: { questions: string[] }): ReactElement {
  const { t } = useTranslation("reports");
  return (
    <>
      <SectionHeading title={t("questionsTitle")} />
      <RowGroup isDashed>
        {questions.map((question, index) => (
          <View key={question} accessible className="flex-row items-start gap-3 py-3.5">
            <NumberDisc itemNumber={index + 1} />
            <Text className="flex-1 pt-0.5">{question}</Text>
          </View>
        ))}
      </RowGroup>
    </>
  );
}
