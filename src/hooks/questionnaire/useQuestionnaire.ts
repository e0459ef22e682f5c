import type { Question, QuestionOption } from "@/api/generated";
import { listUnconfirmedSlots } from "@/helpers/capture/draftPhotos";
import {
  clampQuestionIndex,
  listSelectedOptions,
  pruneAnswers,
  toggleOption,
} from "@/helpers/questionnaire/answers";
import type { ReportDraft } from "@/helpers/questionnaire/reportDraft";
import { useServices } from "@/services/services";
import { updateDraft } from "@/stores/reportDraftStore";

interface Questionnaire {
  question: Question;
  questionIndex: number;
  isLastQuestion: boolean;
  nextStep: "photos" | "processing";
  selectedOptions: QuestionOption[];
  selectOption: (option: QuestionOption) => void;
  goForward: () => void;
  /** Undefined on the first question. */
  goBack: (() => void) | undefined;
}

export function useQuestionnaire(questions: Question[], draft: ReportDraft): Questionnaire {
  const { haptics } = useServices();
  const { answers, mode, photos } = draft;
  const questionIndex = clampQuestionIndex(questions, answers, draft.questionIndex);
  const question = questions[questionIndex];
  if (!question) throw new Error(`questions has no entry at questionIndex ${questionIndex}`);
  const selectedOptions = listSelectedOptions(question, answers);
  const isLastQuestion = questionIndex === questions.length - 1;
  const nextStep =
    mode === "photo" && listUnconfirmedSlots(photos).length > 0 ? "photos" : "processing";

  return {
    question,
    questionIndex,
    isLastQuestion,
    nextStep,
    selectedOptions,
    selectOption(option) {
      if (question.kind === "single" && selectedOptions.includes(option)) return;
      haptics.playCue("selection");
      updateDraft({
        answers: { ...answers, [question.id]: toggleOption(question, answers, option) },
        questionIndex,
        questionnaireId: null,
      });
    },
    goForward() {
      if (isLastQuestion)
        updateDraft({ step: nextStep, answers: pruneAnswers(questions, answers) });
      else updateDraft({ questionIndex: questionIndex + 1 });
    },
    goBack: questionIndex > 0 ? () => updateDraft({ questionIndex: questionIndex - 1 }) : undefined,
  };
}
