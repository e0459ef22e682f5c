import { fileURLToPath } from "node:url";
import { describe, expect, it } from "vitest";
import { measureConcern } from "../../src/cli/evaluation/concernMetrics.ts";
import { measureDecay } from "../../src/cli/evaluation/decayMetrics.ts";
import { measureDetection } from "../../src/cli/evaluation/detectionMetrics.ts";
import type { LabelledPhoto } from "../../src/cli/evaluation/labelledPhotos.ts";
import { formatMetrics, type Metric } from "../../src/cli/evaluation/metric.ts";
import type {
  DetectedTooth,
  PhotoAnalyzer,
  RejectionCode,
  ToothLevel,
} from "../../src/features/analysis/photoAnalysis.ts";

/** Each label is a category and the x coordinate of a 50 px square. */
function createPhoto(dataset: LabelledPhoto["dataset"], labels: [string, number][]): LabelledPhoto {
  return {
    dataset,
    path: fileURLToPath(new URL("../../dev/mouths/lower.jpg", import.meta.url)),
    view: "occlusal_lower",
    slots: ["lower"],
    labels: labels.map(([category, x]) => ({ category, box: { x, y: 0, width: 50, height: 50 } })),
  };
}

function createTooth(fdi: number, x: number, level: ToothLevel = "none"): DetectedTooth {
  return { fdi, boundingBox: [x, 0, 50, 50], level };
}

function createFakeAnalyzer(
  teeth: DetectedTooth[],
  rejectionCode: RejectionCode | null = null,
): PhotoAnalyzer {
  return { analyzePhoto: async () => ({ rejectionCode, teeth }) };
}

function getCounts(metrics: Metric[]) {
  return Object.fromEntries(metrics.map(({ name, counts }) => [name, counts]));
}

describe("measureDetection", () => {
  const photos = [
    createPhoto("tooth_types", [
      ["1st Molar", 0],
      ["2nd Molar", 100],
    ]),
  ];

  it("counts a second detection of one tooth as a false positive", async () => {
    const analyzer = createFakeAnalyzer([createTooth(36, 0), createTooth(35, 5)]);
    const [f1] = await measureDetection(analyzer, photos);
    expect(f1).toMatchObject({ value: 0.5, counts: "1 matched, 2 reported, 2 labelled" });
  });

  it("compares the second FDI digit of matched teeth", async () => {
    const analyzer = createFakeAnalyzer([createTooth(46, 0), createTooth(38, 100)]);
    expect(getCounts(await measureDetection(analyzer, photos))).toMatchObject({ Numbering: "1/2" });
  });
});

describe("measureDecay", () => {
  const photos = [createPhoto("zenodo_caries", [["D", 0]])];

  it("separates teeth inside decay boxes, other molars and other teeth", async () => {
    const teeth = [
      createTooth(36, 0, "watch"),
      createTooth(37, 100, "watch"),
      createTooth(31, 200),
    ];
    expect(getCounts(await measureDecay(createFakeAnalyzer(teeth), photos))).toMatchObject({
      Sensitivity: "1/1",
      Specificity: "1/2",
      "Molar specificity": "0/1",
    });
  });

  it("counts decay in a rejected photo as missed", async () => {
    const metrics = await measureDecay(createFakeAnalyzer([], "blurred"), photos);
    expect(getCounts(metrics)).toMatchObject({ Sensitivity: "0/1", Acceptance: "0/1" });
  });
});

describe("measureConcern", () => {
  it("counts an undetected tooth with a cavity as missed", async () => {
    const photos = [
      createPhoto("dentalai", [
        ["Tooth", 0],
        ["Cavity", 10],
      ]),
    ];
    const metrics = await measureConcern(
      createFakeAnalyzer([createTooth(36, 200, "concern")]),
      photos,
    );
    expect(getCounts(metrics)).toMatchObject({ "Concern recall": "0/1" });
  });

  it("counts a watch in a photo without lesions as a false flag only", async () => {
    const photos = [createPhoto("dentalai", [["Tooth", 0]])];
    const metrics = await measureConcern(createFakeAnalyzer([createTooth(36, 0, "watch")]), photos);
    expect(getCounts(metrics)).toMatchObject({ "No false concern": "1/1", "No false flag": "0/1" });
  });
});

describe("formatMetrics", () => {
  it("compares the unrounded value with the target", () => {
    const table = formatMetrics([{ name: "F1", value: 0.9499, counts: "", target: 0.95 }]);
    expect(table).toContain("0.95, missed");
  });
});
