import { QUESTION_DEFINITIONS, type QuestionDefinition } from "./questionDefinitions.ts";
import type { Question } from "./schemas.ts";

export function listQuestions(isMinor: boolean): Question[] {
  return Object.entries<QuestionDefinition>(QUESTION_DEFINITIONS)
    .filter(([, definition]) => !(isMinor && definition.isAdultOnly))
    .map(([id, { kind, title, hint, minorHint, options }]) => ({
      id,
      kind,
      title,
      hint: isMinor ? (minorHint ?? hint) : hint,
      options: Object.entries(options).map(([optionId, option]) => ({
        id: optionId,
        isExclusive: false,
        isUrgent: false,
        ...option,
      })),
    }));
}
