import type { OptionKey } from "../../questionnaires/questionDefinitions.ts";
import type { Answer } from "../../questionnaires/schemas.ts";
import { MOUTH_AREAS, type MouthArea } from "./teeth.ts";

export type SelectedOptions = ReadonlySet<OptionKey>;

/** `answers` must have passed labelAnswers. */
export function getSelectedOptions(answers: Answer[]): SelectedOptions {
  return new Set(
    answers.flatMap(({ questionId, value }) =>
      value.map((optionId) => `${questionId}.${optionId}` as OptionKey),
    ),
  );
}

export function getPainAreas(selectedOptions: SelectedOptions): MouthArea[] {
  const areas = Object.keys(MOUTH_AREAS) as MouthArea[];
  return areas.filter((area) => selectedOptions.has(`painAreas.${area}`));
}
