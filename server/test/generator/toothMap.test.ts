import { describe, expect, it } from "vitest";
import { buildAnswers } from "../../dev/buildAnswers.ts";
import type { OptionKey } from "../../src/features/questionnaires/questionDefinitions.ts";
import {
  composeAnswersOnlyReport,
  composePhotoReport,
} from "../../src/features/reports/generator/composeReport.ts";
import type { ToothResultsBySlot } from "../../src/features/reports/generator/toothMap.ts";

function getToothEntry(fdi: number, resultsBySlot: ToothResultsBySlot, optionKeys?: OptionKey[]) {
  const { toothMap } = composePhotoReport(buildAnswers(optionKeys), resultsBySlot);
  return toothMap.find((tooth) => tooth.fdi === fdi);
}

describe("a photo tooth map", () => {
  const watchOn36: ToothResultsBySlot = { lower: [{ fdi: 36, level: "watch" }] };

  it("leaves a tooth that no photo showed unassessed", () => {
    expect(getToothEntry(18, watchOn36)).toMatchObject({ level: "none", isAssessed: false });
  });

  it("takes the most severe level when two views show a tooth", () => {
    const entry = getToothEntry(11, {
      front: [{ fdi: 11, level: "concern" }],
      upper: [{ fdi: 11, level: "none" }],
    });
    expect(entry).toMatchObject({ level: "concern", isAssessed: true });
  });

  it("assesses an incisor from the front view alone", () => {
    expect(getToothEntry(21, { front: [{ fdi: 21, level: "none" }] })?.isAssessed).toBe(true);
  });

  it("does not clear a molar from the front view alone", () => {
    expect(getToothEntry(26, { front: [{ fdi: 26, level: "none" }] })?.isAssessed).toBe(false);
  });

  it("raises watch to concern in the area where the user reports pain", () => {
    const entry = getToothEntry(36, watchOn36, ["pain.mild", "painAreas.lowerLeft"]);
    expect(entry?.level).toBe("concern");
  });

  it("keeps watch when the pain is on the other side", () => {
    const entry = getToothEntry(36, watchOn36, ["pain.mild", "painAreas.lowerRight"]);
    expect(entry?.level).toBe("watch");
  });

  it("keeps watch when the area is sensitive but not painful", () => {
    const entry = getToothEntry(36, watchOn36, ["sensitivity.brief", "painAreas.lowerLeft"]);
    expect(entry?.level).toBe("watch");
  });

  it.each(["watch", "concern"] as const)("allows that a %s may be a stain or filling", (level) => {
    expect(getToothEntry(36, { lower: [{ fdi: 36, level }] })?.note).toMatch(/stain.*old filling/);
  });
});

describe("an answers-only tooth map", () => {
  const answers = buildAnswers(["pain.mild", "painAreas.lowerLeft"], { isMinor: true });
  const { toothMap } = composeAnswersOnlyReport(answers);

  it("marks only the area that hurts", () => {
    const markedTeeth = toothMap.filter((tooth) => tooth.level !== "none");
    expect(markedTeeth.map((tooth) => tooth.fdi)).toEqual([34, 35, 36, 37, 38]);
  });

  it("has no assessed tooth", () => {
    expect(toothMap.filter((tooth) => tooth.isAssessed)).toEqual([]);
  });
});
