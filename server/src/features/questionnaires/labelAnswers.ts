import { ProblemError } from "../../http/problem.ts";
import type { Answer, LabelledAnswer, Question } from "./schemas.ts";

/** Validates `answers` and returns them in question order, each with its wording. */
export function labelAnswers(questions: Question[], answers: Answer[]): LabelledAnswer[] {
  for (const { questionId } of answers) {
    const isAsked = questions.some((question) => question.id === questionId);
    if (!isAsked) throw createAnswerError(questionId, "is not one of this user's questions");
  }
  return questions.map((question) => {
    const [answer, duplicate] = answers.filter(({ questionId }) => questionId === question.id);
    if (duplicate) throw createAnswerError(question.id, "is answered more than once");
    return labelAnswer(question, answer?.value ?? []);
  });
}

function labelAnswer(question: Question, optionIds: string[]): LabelledAnswer {
  const options = question.options.filter((option) => optionIds.includes(option.id));
  const allowsOneOption =
    question.kind === "single" || options.some((option) => option.isExclusive);
  if (optionIds.length === 0) throw createAnswerError(question.id, "requires an answer");
  if (options.length !== optionIds.length) {
    throw createAnswerError(question.id, "has an unknown or repeated option id");
  }
  if (allowsOneOption && options.length > 1) {
    throw createAnswerError(question.id, "has options that exclude each other");
  }
  return {
    questionId: question.id,
    value: options.map((option) => option.id),
    title: question.title,
    labels: options.map((option) => option.label),
  };
}

function createAnswerError(questionId: string, reason: string): ProblemError {
  return new ProblemError("invalid_answers", `questionId "${questionId}" ${reason}`);
}
