import type { QUESTION_DEFINITIONS } from "../../questionnaires/questionDefinitions.ts";

export type MouthArea = Exclude<keyof typeof QUESTION_DEFINITIONS.painAreas.options, "none">;

// The first FDI digit is the quadrant, and the second is the position from the midline.
const QUADRANT_NAMES = ["upper right", "upper left", "lower left", "lower right"];
const POSITION_NAMES = [
  "central incisor",
  "lateral incisor",
  "canine",
  "first premolar",
  "second premolar",
  "first molar",
  "second molar",
  "wisdom tooth",
];

export const FDI_NUMBERS: number[] = [10, 20, 30, 40].flatMap((quadrantBase) =>
  POSITION_NAMES.map((_name, index) => quadrantBase + index + 1),
);

export const MOUTH_AREAS: Record<MouthArea, { label: string; fdiNumbers: number[] }> = {
  upperLeft: { label: "top left", fdiNumbers: [24, 25, 26, 27, 28] },
  upperFront: { label: "top front", fdiNumbers: [13, 12, 11, 21, 22, 23] },
  upperRight: { label: "top right", fdiNumbers: [14, 15, 16, 17, 18] },
  lowerLeft: { label: "bottom left", fdiNumbers: [34, 35, 36, 37, 38] },
  lowerFront: { label: "bottom front", fdiNumbers: [43, 42, 41, 31, 32, 33] },
  lowerRight: { label: "bottom right", fdiNumbers: [44, 45, 46, 47, 48] },
};

/** Returns a name such as "lower left first molar" (36). Sides are the user's own. */
export function getToothName(fdi: number): string {
  return `${QUADRANT_NAMES[Math.floor(fdi / 10) - 1]} ${POSITION_NAMES[(fdi % 10) - 1]}`;
}
