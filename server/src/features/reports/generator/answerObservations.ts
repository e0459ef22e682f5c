import type { ReportMode } from "../schemas.ts";
import { ANSWER_RULES, MINOR_ANSWER_RULES } from "./answerRules.ts";
import { formatList } from "./formatList.ts";
import type { Observation } from "./observation.ts";
import { getPainAreas, type SelectedOptions } from "./selectedOptions.ts";
import { MOUTH_AREAS } from "./teeth.ts";

const NO_SYMPTOMS: Observation = {
  deduction: 0,
  visitTimeframe: "routine",
  finding: "You said nothing is bothering you. Regular check-ups still matter, so keep them up.",
};

export function getAnswerObservations(
  selectedOptions: SelectedOptions,
  mode: ReportMode,
): Observation[] {
  const rules = mode === "answersOnly" ? { ...ANSWER_RULES, ...MINOR_ANSWER_RULES } : ANSWER_RULES;
  const observations = [
    ...[...selectedOptions].flatMap((optionKey) => rules[optionKey] ?? []),
    ...getPainAreaObservations(selectedOptions),
  ];
  const hasFinding = observations.some((observation) => observation.finding);
  return hasFinding ? observations : [NO_SYMPTOMS, ...observations];
}

function getPainAreaObservations(selectedOptions: SelectedOptions): Observation[] {
  const labels = getPainAreas(selectedOptions).map((area) => MOUTH_AREAS[area].label);
  if (labels.length === 0) return [];
  return [
    {
      deduction: 0,
      visitTimeframe: "routine",
      finding: `You said you feel pain or twinges at the ${formatList(labels)} of your mouth.`,
      question: `Could you check the teeth at the ${formatList(labels)} of my mouth?`,
    },
  ];
}
