import { useRouter } from "expo-router";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import type { Question } from "@/api/generated";
import { ActionBar, Screen } from "@/components/app";
import { Button, Notice } from "@/components/ui";
import { useActiveDraft } from "@/hooks/questionnaire/useActiveDraft";
import { useQuestionnaire } from "@/hooks/questionnaire/useQuestionnaire";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { MOTION_DURATION_MS } from "@/tokens/scales";

import { OptionCard } from "./OptionCard";
import { QuestionHeading } from "./QuestionHeading";
import { StepHeader } from "./StepHeader";

const ENTERING_ANIMATION = FadeIn.duration(MOTION_DURATION_MS.medium);

export function QuestionStep({ questions }: { questions: Question[] }): ReactElement {
  const { t } = useTranslation(["questionnaire", "common"]);
  const router = useRouter();
  const scrollRef = useRef<ScrollView>(null);
  const {
    question,
    questionIndex,
    isLastQuestion,
    nextStep,
    selectedOptions,
    selectOption,
    goForward,
    goBack,
  } = useQuestionnaire(questions, useActiveDraft());
  const title = t("questionNumber", { number: questionIndex + 1, total: questions.length });

  useAnnouncement(`${title}. ${question.title}`);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [question.id]);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <StepHeader
          title={title}
          progress={{ index: questionIndex, count: questions.length }}
          onBack={goBack}
        />
      }
      footer={
        <ActionBar className="gap-3">
          {selectedOptions.some((option) => option.isUrgent) && (
            <Notice
              isAlert
              tone="concern"
              icon="emergency"
              title={t("urgent.title")}
              message={t("urgent.message")}
              onPress={() => router.navigate("/urgent-help")}
            />
          )}
          <Button
            label={isLastQuestion ? t(`nextStep.${nextStep}`) : t("common:actions.continue")}
            isDisabled={selectedOptions.length === 0}
            onPress={goForward}
          />
        </ActionBar>
      }
    >
      <Animated.View key={question.id} entering={ENTERING_ANIMATION}>
        <QuestionHeading question={question} />
        <View
          role={question.kind === "single" ? "radiogroup" : "group"}
          aria-label={question.title}
          className="gap-2.5"
        >
          {question.options.map((option) => (
            <OptionCard
              key={option.id}
              option={option}
              role={question.kind === "single" ? "radio" : "checkbox"}
              isSelected={selectedOptions.includes(option)}
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
      </Animated.View>
    </Screen>
  );
}
