import { describe, expect, it } from "vitest";
import { type ScoredTooth, selectLevel } from "../../src/features/analysis/markClassification.ts";

function createTooth(overrides: Partial<ScoredTooth>): ScoredTooth {
  return {
    fdi: 36,
    box: { x: 0, y: 0, width: 50, height: 50 },
    decayProbability: 0.01,
    lesionProbability: 0.01,
    cavityProbability: 0.01,
    ...overrides,
  };
}

describe("selectLevel", () => {
  it("returns concern when both the decay and the cavity probability are high", () => {
    const tooth = createTooth({ decayProbability: 0.9, cavityProbability: 0.9 });
    expect(selectLevel(tooth, "lower")).toBe("concern");
  });

  it("returns none for a high cavity probability alone", () => {
    expect(selectLevel(createTooth({ cavityProbability: 0.9 }), "lower")).toBe("none");
  });

  it("uses lesionProbability in the front slot only", () => {
    const tooth = createTooth({ lesionProbability: 0.95 });
    expect([selectLevel(tooth, "front"), selectLevel(tooth, "lower")]).toEqual(["watch", "none"]);
  });

  it("applies a lower decay threshold to a molar than to a premolar", () => {
    const teeth = [36, 35].map((fdi) => createTooth({ fdi, decayProbability: 0.4 }));
    expect(teeth.map((tooth) => selectLevel(tooth, "lower"))).toEqual(["watch", "none"]);
  });
});
