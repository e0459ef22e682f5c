import { type Box, encloseBoxes, getCenter } from "./box.ts";
import type { PhotoSlot } from "./photoAnalysis.ts";
import type { ToothCandidate } from "./toothDetection.ts";

type Jaw = "upper" | "lower";

/** From the user's right to their left, which is left to right in an upright, unmirrored photo. */
const ARCH_FDI_NUMBERS: Record<Jaw, number[]> = {
  upper: [18, 17, 16, 15, 14, 13, 12, 11, 21, 22, 23, 24, 25, 26, 27, 28],
  lower: [48, 47, 46, 45, 44, 43, 42, 41, 31, 32, 33, 34, 35, 36, 37, 38],
};

// Rewards and penalties are in units of log-probability.
const DETECTION_REWARD = 7;
const MIN_TYPE_PROBABILITY = 0.01;
const THIRD_MOLAR_PENALTY = 0.7;
const MISSING_TOOTH_PENALTY = 2;
const UNEXPLAINED_GAP_PENALTY = 4;
const MAX_GAP_PENALTY = 5;
const UPSIDE_DOWN_PENALTY = 4;
/** The largest center distance, in tooth sizes, at which two teeth count as touching. */
const MAX_NEIGHBOR_DISTANCE = 1.15;
/** A tooth's neighbor is one of this many preceding candidates, which keeps the search linear. */
const LOOKBACK_COUNT = 4;

export interface NumberedTooth {
  fdi: number;
  box: Box;
}

interface Alignment {
  teeth: NumberedTooth[];
  lastArchIndex: number;
  score: number;
}

const EMPTY_ALIGNMENT: Alignment = { teeth: [], lastArchIndex: -1, score: 0 };

export function isMolar(fdi: number): boolean {
  return fdi % 10 >= 6;
}

function scoreAssignment({ score, typeProbabilities }: ToothCandidate, fdi: number): number {
  const isThirdMolar = fdi % 10 === 8;
  const probability = typeProbabilities.at(isThirdMolar ? -1 : (fdi % 10) - 1) ?? 0;
  const penalty = isThirdMolar ? THIRD_MOLAR_PENALTY : 0;
  return DETECTION_REWARD * score + Math.log(probability + MIN_TYPE_PROBABILITY) - penalty;
}

/** The center distance from the last tooth of `prefix` to `box`, in tooth sizes. */
function computeDistance(prefix: Alignment, box: Box): number {
  const previousBox = prefix.teeth.at(-1)?.box ?? box;
  const [start, end] = [getCenter(previousBox), getCenter(box)];
  return Math.hypot(
    (2 * (end.x - start.x)) / (previousBox.width + box.width),
    (2 * (end.y - start.y)) / (previousBox.height + box.height),
  );
}

/** Penalizes each skipped FDI number, and any distance that the skipped teeth do not explain. */
function computeTransitionPenalty(prefix: Alignment, distance: number, archIndex: number): number {
  if (prefix.teeth.length === 0) return 0;
  const missingCount = archIndex - prefix.lastArchIndex - 1;
  const unexplainedGap = Math.max(0, distance - MAX_NEIGHBOR_DISTANCE * (missingCount + 1));
  const gapPenalty = Math.min(MAX_GAP_PENALTY, UNEXPLAINED_GAP_PENALTY * unexplainedGap);
  return MISSING_TOOTH_PENALTY * Math.sqrt(missingCount) + gapPenalty;
}

function selectBest<T extends { score: number }>(options: T[]): T {
  return options.reduce((best, option) => (option.score > best.score ? option : best));
}

/**
 * Aligns `sortedCandidates` with the jaw's FDI sequence by dynamic programming. Either side may
 * skip: a skipped number is a missing tooth, and a skipped candidate is not part of this arch.
 */
function alignArch(sortedCandidates: ToothCandidate[], jaw: Jaw): Alignment {
  const alignments = [EMPTY_ALIGNMENT];
  for (const candidate of sortedCandidates) {
    const recentAlignments = alignments.slice(-LOOKBACK_COUNT * ARCH_FDI_NUMBERS[jaw].length);
    const transitions = [EMPTY_ALIGNMENT, ...recentAlignments].map((prefix) => ({
      prefix,
      distance: computeDistance(prefix, candidate.box),
    }));
    const extensions = ARCH_FDI_NUMBERS[jaw].map((fdi, archIndex) => {
      const { teeth, score } = selectBest(
        transitions
          .filter(({ prefix }) => prefix.lastArchIndex < archIndex)
          .map(({ prefix, distance }) => ({
            teeth: prefix.teeth,
            score: prefix.score - computeTransitionPenalty(prefix, distance, archIndex),
          })),
      );
      return {
        teeth: [...teeth, { fdi, box: candidate.box }],
        lastArchIndex: archIndex,
        score: score + scoreAssignment(candidate, fdi),
      };
    });
    alignments.push(...extensions);
  }
  return selectBest(alignments);
}

/** Sorts from the image's left to its right, by angle about the middle of the arch's open end. */
function sortAlongArch(candidates: ToothCandidate[], areIncisorsAtTop: boolean): ToothCandidate[] {
  const bounds = encloseBoxes(candidates.map(({ box }) => box));
  const pivot = { x: getCenter(bounds).x, y: bounds.y + (areIncisorsAtTop ? bounds.height : 0) };
  function computeAngle({ box }: ToothCandidate): number {
    const { x, y } = getCenter(box);
    return Math.atan2(x - pivot.x, Math.abs(y - pivot.y));
  }
  return candidates.toSorted((first, second) => computeAngle(first) - computeAngle(second));
}

/** The log-odds that an occlusal view has its incisors at the top, as an upright upper arch does. */
export function scoreIncisorsAtTop(candidates: ToothCandidate[]): number {
  const top = alignArch(sortAlongArch(candidates, true), "upper");
  const bottom = alignArch(sortAlongArch(candidates, false), "lower");
  return top.score - bottom.score;
}

function numberOcclusalView(candidates: ToothCandidate[], jaw: Jaw): NumberedTooth[] {
  const upright = alignArch(sortAlongArch(candidates, jaw === "upper"), jaw);
  // A phone held upside down rotates the photo by 180 degrees, which also swaps left and right.
  const upsideDown = alignArch(sortAlongArch(candidates, jaw !== "upper").reverse(), jaw);
  return upsideDown.score - UPSIDE_DOWN_PENALTY > upright.score ? upsideDown.teeth : upright.teeth;
}

function numberFrontView(candidates: ToothCandidate[]): NumberedTooth[] {
  const sorted = candidates.toSorted(
    (first, second) => getCenter(first.box).x - getCenter(second.box).x,
  );
  const upper = sorted.filter((candidate) => candidate.upperJawProbability >= 0.5);
  const lower = sorted.filter((candidate) => candidate.upperJawProbability < 0.5);
  return [...alignArch(upper, "upper").teeth, ...alignArch(lower, "lower").teeth];
}

/** Assigns each FDI number at most once, and drops candidates that fit no position in an arch. */
export function numberTeeth(candidates: ToothCandidate[], slot: PhotoSlot): NumberedTooth[] {
  return slot === "front" ? numberFrontView(candidates) : numberOcclusalView(candidates, slot);
}
