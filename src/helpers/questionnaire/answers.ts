import type { Question, QuestionOption } from "@/api/generated";

/** The selected option ids, keyed by question id. */
export type DraftAnswers = Record<string, string[]>;

/** Ignores an id that `question` no longer offers, as a draft may outlive a server release. */
export function listSelectedOptions(question: Question, answers: DraftAnswers): QuestionOption[] {
  return question.options.filter((option) => answers[question.id]?.includes(option.id));
}

/** Returns the question's selected option ids after a press on `pressedOption`. */
export function toggleOption(
  question: Question,
  answers: DraftAnswers,
  pressedOption: QuestionOption,
): string[] {
  if (question.kind === "single") return [pressedOption.id];

  const selectedOptions = listSelectedOptions(question, answers);
  const otherOptionIds = selectedOptions
    .filter((option) => option.id !== pressedOption.id && !option.isExclusive)
    .map((option) => option.id);
  if (selectedOptions.some((option) => option.id === pressedOption.id)) return otherOptionIds;
  return pressedOption.isExclusive ? [pressedOption.id] : [...otherOptionIds, pressedOption.id];
}

/** Limits `questionIndex` to the first unanswered question, so that none can be skipped. */
export function clampQuestionIndex(
  questions: Question[],
  answers: DraftAnswers,
  questionIndex: number,
): number {
  const unansweredIndex = questions.findIndex(
    (question) => listSelectedOptions(question, answers).length === 0,
  );
  return Math.min(questionIndex, unansweredIndex === -1 ? questions.length - 1 : unansweredIndex);
}

/** Removes the questions and options that are not in `questions`. */
export function pruneAnswers(questions: Question[], answers: DraftAnswers): DraftAnswers {
  return Object.fromEntries(
    questions.map((question) => [
      question.id,
      listSelectedOptions(question, answers).map((option) => option.id),
    ]),
  );
}
