import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { PHOTO_SLOTS, type PhotoSlot } from "../../src/features/analysis/photoAnalysis.ts";
import type { ToothCandidate } from "../../src/features/analysis/toothDetection.ts";
import { numberTeeth } from "../../src/features/analysis/toothNumbering.ts";

const UPPER_ARCH = [17, 16, 15, 14, 13, 12, 11, 21, 22, 23, 24, 25, 26, 27];
const LOWER_ARCH = [47, 46, 45, 44, 43, 42, 41, 31, 32, 33, 34, 35, 36, 37];

function createTypeProbabilities(digit: number) {
  return [1, 2, 3, 4, 5, 6, 7].map((type) => (type === Math.min(digit, 7) ? 0.88 : 0.02));
}

function createCandidate(fdi: number, x: number, y: number): ToothCandidate {
  return {
    box: { x, y, width: 20, height: 20 },
    score: 0.7,
    typeProbabilities: createTypeProbabilities(fdi % 10),
    upperJawProbability: fdi < 30 ? 0.99 : 0.01,
  };
}

/** Touching teeth on a semicircle, from the image's left to its right. */
function createArch(fdiNumbers: number[], incisorEdge: "top" | "bottom") {
  return fdiNumbers.map((fdi, index) => {
    const angle = 0.2 * (index - (fdiNumbers.length - 1) / 2);
    const y = (incisorEdge === "top" ? -100 : 100) * Math.cos(angle);
    return createCandidate(fdi, 100 * Math.sin(angle), y);
  });
}

function createRow(fdiNumbers: number[], y: number, startX = 0) {
  return fdiNumbers.map((fdi, index) => createCandidate(fdi, startX + 20 * index, y));
}

/** Returns each candidate's FDI number in input order, or undefined where it was dropped. */
function assignNumbers(candidates: ToothCandidate[], slot: PhotoSlot) {
  const teeth = numberTeeth(candidates, slot);
  return candidates.map(({ box }) => teeth.find((tooth) => tooth.box === box)?.fdi);
}

describe("numberTeeth", () => {
  it("puts quadrant 3 on the image's right in a lower view", () => {
    expect(assignNumbers(createArch(LOWER_ARCH, "bottom"), "lower")).toEqual(LOWER_ARCH);
  });

  it("puts quadrant 2 on the image's right in an upper view", () => {
    expect(assignNumbers(createArch(UPPER_ARCH, "top"), "upper")).toEqual(UPPER_ARCH);
  });

  it("numbers both jaws in a front view", () => {
    const candidates = [...createRow(UPPER_ARCH, 0), ...createRow(LOWER_ARCH, 20)];
    expect(assignNumbers(candidates, "front")).toEqual([...UPPER_ARCH, ...LOWER_ARCH]);
  });

  it.each([
    ["lower", LOWER_ARCH, "top"],
    ["upper", UPPER_ARCH, "bottom"],
  ] as const)("swaps left and right in an upside-down %s view", (slot, arch, incisorEdge) => {
    expect(assignNumbers(createArch(arch, incisorEdge), slot)).toEqual(arch.toReversed());
  });

  it.each([1, 4, 7, 11])("keeps the other numbers when index %i is a gap", (index) => {
    const candidates = createArch(LOWER_ARCH, "bottom").toSpliced(index, 1);
    expect(assignNumbers(candidates, "lower")).toEqual(LOWER_ARCH.toSpliced(index, 1));
  });

  it("numbers a molar behind a gap as 37 even if it resembles a first molar", () => {
    const candidates = createArch(LOWER_ARCH.with(13, 36), "bottom").toSpliced(12, 1);
    candidates[12]!.typeProbabilities = [0, 0, 0, 0, 0, 0.6, 0.4];
    expect(assignNumbers(candidates, "lower").at(-1)).toBe(37);
  });

  it("skips extracted premolars whose gaps have closed", () => {
    const arch = UPPER_ARCH.filter((fdi) => fdi % 10 !== 4);
    expect(assignNumbers(createArch(arch, "top"), "upper")).toEqual(arch);
  });

  it("corrects one wrong type from its neighbors", () => {
    expect(assignNumbers(createArch(UPPER_ARCH.with(2, 14), "top"), "upper")).toEqual(UPPER_ARCH);
  });

  it("numbers a crowded incisor that stands behind the arch", () => {
    const candidates = createArch(UPPER_ARCH, "top");
    candidates[5]!.box.y += 16;
    candidates[5]!.box.x += 6;
    expect(assignNumbers(candidates, "upper")).toEqual(UPPER_ARCH);
  });

  it("numbers third molars by position", () => {
    const arch = [48, ...LOWER_ARCH, 38];
    expect(assignNumbers(createArch(arch, "bottom"), "lower")).toEqual(arch);
  });

  it("drops the opposite arch's incisors in an occlusal view", () => {
    const opposite = createRow([12, 11, 21, 22], -30, -30);
    const numbers = assignNumbers([...createArch(LOWER_ARCH, "bottom"), ...opposite], "lower");
    expect(numbers).toEqual([...LOWER_ARCH, undefined, undefined, undefined, undefined]);
  });

  it("assigns each FDI number at most once for any candidates", () => {
    const coordinate = fc.integer({ min: 0, max: 300 });
    const candidate = fc
      .tuple(fc.constantFrom(...UPPER_ARCH, ...LOWER_ARCH), coordinate, coordinate)
      .map((parameters) => createCandidate(...parameters));
    const candidateList = fc.array(candidate, { maxLength: 40, size: "max" });
    const property = fc.property(
      candidateList,
      fc.constantFrom(...PHOTO_SLOTS),
      (candidates, slot) => {
        const numbers = numberTeeth(candidates, slot).map(({ fdi }) => fdi);
        expect(new Set(numbers).size).toBe(numbers.length);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 50 });
  });
});
