import type { OptionKey } from "../src/features/questionnaires/questionDefinitions.ts";
import { listQuestions } from "../src/features/questionnaires/questions.ts";
import type { Answer, Question } from "../src/features/questionnaires/schemas.ts";

/** Answers every question: with `optionKeys` where given, and with its best option otherwise. */
export function buildAnswers(optionKeys: OptionKey[] = [], { isMinor = false } = {}): Answer[] {
  const selectedKeys = new Set<string>(optionKeys);
  return listQuestions(isMinor).map((question) => {
    const optionIds = question.options
      .map((option) => option.id)
      .filter((optionId) => selectedKeys.has(`${question.id}.${optionId}`));
    return {
      questionId: question.id,
      value: optionIds.length > 0 ? optionIds : getBestOptionIds(question),
    };
  });
}

function getBestOptionIds({ kind, options }: Question): string[] {
  const bestOptions =
    kind === "single" ? options.slice(0, 1) : options.filter((option) => option.isExclusive);
  return bestOptions.map((option) => option.id);
}
