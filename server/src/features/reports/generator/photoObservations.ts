import type { PhotoSlot } from "../../analysis/photoAnalysis.ts";
import type { ToothEntry } from "../schemas.ts";
import { formatList } from "./formatList.ts";
import type { Observation } from "./observation.ts";
import { getToothName } from "./teeth.ts";

const CONCERN_DEDUCTION = 10;
/** Sound molars often get a `watch`, so these cost one point each, up to this total. */
const MAX_WATCH_DEDUCTION = 4;
const MAX_NAMED_TOOTH_COUNT = 2;

export function getPhotoObservations(
  toothMap: ToothEntry[],
  unusableSlots: PhotoSlot[],
): Observation[] {
  const assessedTeeth = toothMap.filter((tooth) => tooth.isAssessed);
  const concernTeeth = assessedTeeth.filter((tooth) => tooth.level === "concern");
  const watchTeeth = assessedTeeth.filter((tooth) => tooth.level === "watch");

  const observations: Observation[] = [];
  if (concernTeeth.length > 0) observations.push(describeConcernTeeth(concernTeeth));
  if (watchTeeth.length > 0) observations.push(describeWatchTeeth(watchTeeth));
  if (observations.length === 0 && assessedTeeth.length > 0) observations.push(NO_MARKS);
  if (unusableSlots.length > 0) observations.push(describeUnusableSlots(unusableSlots));
  return observations;
}

const NO_MARKS: Observation = {
  deduction: 0,
  visitTimeframe: "routine",
  finding: "Your photos show no dark marks that we could spot. A check-up can see much more.",
};

function describeConcernTeeth(teeth: ToothEntry[]): Observation {
  const marks = teeth.length === 1 ? "a mark" : "marks";
  return {
    deduction: CONCERN_DEDUCTION * teeth.length,
    visitTimeframe: "within_month",
    finding: `Your photos show ${marks} worth showing a dentist on ${formatTeeth(teeth, "your")}.`,
    question: `Could you take a close look at ${formatTeeth(teeth, "my")}?`,
  };
}

function describeWatchTeeth(teeth: ToothEntry[]): Observation {
  const marks = teeth.length === 1 ? "a possible mark" : "possible marks";
  return {
    deduction: Math.min(teeth.length, MAX_WATCH_DEDUCTION),
    visitTimeframe: "routine",
    finding:
      `Your photos show ${marks} on ${formatTeeth(teeth, "your")}. ` +
      "Stains, natural grooves and old fillings often look like this.",
    question: `Is there anything to keep an eye on with ${formatTeeth(teeth, "my")}?`,
  };
}

function describeUnusableSlots(slots: PhotoSlot[]): Observation {
  const photos = slots.length === 1 ? "photo" : "photos";
  return {
    deduction: 0,
    visitTimeframe: "routine",
    finding:
      `Your ${photos} of your ${formatList(slots)} teeth couldn't be read. ` +
      "This report says nothing about the teeth that we couldn't see.",
  };
}

function formatTeeth(teeth: ToothEntry[], possessive: "my" | "your"): string {
  const fdiNumbers = teeth.map((tooth) => tooth.fdi);
  return teeth.length > MAX_NAMED_TOOTH_COUNT
    ? `${teeth.length} teeth (numbers ${formatList(fdiNumbers.map(String))})`
    : `${possessive} ${formatList(fdiNumbers.map(getToothName))}`;
}
