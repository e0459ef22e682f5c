import fc from "fast-check";
import { TOOTH_LEVELS } from "../../src/features/analysis/photoAnalysis.ts";
import { listQuestions } from "../../src/features/questionnaires/questions.ts";
import type { Question } from "../../src/features/questionnaires/schemas.ts";
import { FDI_NUMBERS } from "../../src/features/reports/generator/teeth.ts";

function createOptionIdsArbitrary({ kind, options }: Question) {
  const singleOption = fc.constantFrom(...options.map((option) => [option.id]));
  if (kind === "single") return singleOption;
  const combinableIds = options.filter((option) => !option.isExclusive).map((option) => option.id);
  const exclusiveIds = options.filter((option) => option.isExclusive).map((option) => option.id);
  // Without this weight nearly every sample is urgent, and its score is clamped to 0.
  return fc.oneof(
    { weight: 4, arbitrary: fc.constant(exclusiveIds) },
    singleOption,
    fc.subarray(combinableIds, { minLength: 1 }),
  );
}

export function createAnswersArbitrary(isMinor: boolean) {
  return fc.tuple(
    ...listQuestions(isMinor).map((question) =>
      createOptionIdsArbitrary(question).map((value) => ({ questionId: question.id, value })),
    ),
  );
}

const toothResultsArbitrary = fc.uniqueArray(
  fc.record({ fdi: fc.constantFrom(...FDI_NUMBERS), level: fc.constantFrom(...TOOTH_LEVELS) }),
  { selector: (result) => result.fdi, maxLength: 4 },
);

export const resultsBySlotArbitrary = fc.record(
  { front: toothResultsArbitrary, upper: toothResultsArbitrary, lower: toothResultsArbitrary },
  { requiredKeys: [] },
);
