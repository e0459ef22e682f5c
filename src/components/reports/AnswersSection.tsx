import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { LabelledAnswer } from "@/api/generated";
import { Icon, Row, RowGroup, Text } from "@/components/ui";

export function AnswersSection({ answers }: { answers: LabelledAnswer[] }): ReactElement {
  const { t } = useTranslation("reports");
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <RowGroup isDashed className="mt-3">
      <Row
        icon="checklist"
        title={t("answersTitle")}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? "chevronUp" : "chevronDown"} size={18} color="muted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        answers.map(({ questionId, title, labels }) => (
          <View key={questionId} accessible className="py-3">
            <Text variant="secondary" color="muted">
              {title}
            </Text>
            <Text className="font-medium">{labels.join("\n")}</Text>
          </View>
        ))}
    </RowGroup>
  );
}
