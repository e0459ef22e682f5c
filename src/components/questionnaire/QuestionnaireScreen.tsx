import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryState, Screen } from "@/components/app";
import { Skeleton } from "@/components/ui";
import { useQuestions } from "@/hooks/questionnaire/useQuestions";

import { QuestionStep } from "./QuestionStep";
import { StepHeader } from "./StepHeader";

const SKELETON = (
  <>
    <Skeleton className="mt-4 h-10 w-10 rounded-full" />
    <Skeleton className="h-8 w-11/12" />
    <Skeleton className="mb-3 h-8 w-2/3" />
    {[0, 1, 2, 3].map((index) => (
      <Skeleton key={index} className="h-16" />
    ))}
  </>
);

export function QuestionnaireScreen(): ReactElement {
  const { t } = useTranslation("questionnaire");
  const questionsQuery = useQuestions();
  if (questionsQuery.data) return <QuestionStep questions={questionsQuery.data} />;
  return (
    <Screen header={<StepHeader title={t("title")} />}>
      <QueryState query={questionsQuery} skeleton={SKELETON} offlineMessage={t("offline")} />
    </Screen>
  );
}
