import { PHOTO_SLOTS } from "../../analysis/photoAnalysis.ts";
import type { Answer } from "../../questionnaires/schemas.ts";
import {
  VISIT_TIMEFRAMES,
  type ReportContent,
  type ToothEntry,
  type VisitTimeframe,
} from "../schemas.ts";
import { getAnswerObservations } from "./answerObservations.ts";
import type { Observation } from "./observation.ts";
import { getPhotoObservations } from "./photoObservations.ts";
import { getSelectedOptions } from "./selectedOptions.ts";
import {
  buildAnswersOnlyToothMap,
  buildPhotoToothMap,
  type ToothResultsBySlot,
} from "./toothMap.ts";

/** Keeps a reassuring score from appearing beside advice to see a dentist soon. */
const MAX_SCORES: Record<VisitTimeframe, number> = {
  today: 39,
  within_week: 64,
  within_month: 84,
  routine: 100,
};

const MAX_QUESTION_COUNT = 6;
const RECALL_QUESTION = "How often should I come for a check-up?";
const ADULT_QUESTION = "What is the best way for me to clean between my teeth?";
const MINOR_QUESTION = "Would fluoride varnish or sealants help protect my teeth?";

/** Follows an under-18's most important finding. */
const MINOR_ADVICE: Record<VisitTimeframe, string> = {
  today: "Tell a parent or another adult now.",
  within_week: "Tell a parent or carer today, so they can help you book.",
  within_month: "A parent or carer can help you book.",
  routine: "",
};

export function composePhotoReport(
  answers: Answer[],
  resultsBySlot: ToothResultsBySlot,
): ReportContent {
  const selectedOptions = getSelectedOptions(answers);
  const toothMap = buildPhotoToothMap(resultsBySlot, selectedOptions);
  const unusableSlots = PHOTO_SLOTS.filter((slot) => !resultsBySlot[slot]);
  const observations = [
    ...getPhotoObservations(toothMap, unusableSlots),
    ...getAnswerObservations(selectedOptions, "photo"),
  ];
  return composeReport(toothMap, observations, [RECALL_QUESTION, ADULT_QUESTION]);
}

export function composeAnswersOnlyReport(answers: Answer[]): ReportContent {
  const selectedOptions = getSelectedOptions(answers);
  const report = composeReport(
    buildAnswersOnlyToothMap(selectedOptions),
    getAnswerObservations(selectedOptions, "answersOnly"),
    [RECALL_QUESTION, MINOR_QUESTION],
  );
  const firstFinding = `${report.findings[0]} ${MINOR_ADVICE[report.visitTimeframe]}`.trim();
  return { ...report, findings: report.findings.with(0, firstFinding) };
}

function composeReport(
  toothMap: ToothEntry[],
  unsortedObservations: Observation[],
  generalQuestions: string[],
): ReportContent {
  const observations = unsortedObservations.toSorted(compareImportance);
  const visitTimeframe = observations[0]?.visitTimeframe ?? "routine";
  const totalDeduction = observations.reduce((total, { deduction }) => total + deduction, 0);
  const questions = observations.flatMap(({ question }) => question ?? []);
  return {
    score: Math.max(0, Math.min(100 - totalDeduction, MAX_SCORES[visitTimeframe])),
    toothMap,
    findings: observations.flatMap(({ finding }) => finding ?? []),
    questionsToAsk: [...questions, ...generalQuestions].slice(0, MAX_QUESTION_COUNT),
    isUrgent: visitTimeframe === "today",
    visitTimeframe,
  };
}

function compareImportance(first: Observation, second: Observation): number {
  const urgencyDifference =
    VISIT_TIMEFRAMES.indexOf(first.visitTimeframe) -
    VISIT_TIMEFRAMES.indexOf(second.visitTimeframe);
  return urgencyDifference || second.deduction - first.deduction;
}
