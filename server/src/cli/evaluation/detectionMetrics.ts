import type { PhotoAnalyzer } from "../../features/analysis/photoAnalysis.ts";
import type { LabelledPhoto } from "./labelledPhotos.ts";
import { computeRate, type Metric } from "./metric.ts";
import { matchTeeth, predictTeeth } from "./predictions.ts";

/** The tooth_types categories by second FDI digit. */
const TYPE_CATEGORIES: Record<number, string> = {
  1: "Central Incisor",
  2: "Lateral Incisor",
  3: "Canine",
  4: "1st Premolar",
  5: "2nd Premolar",
  6: "1st Molar",
  7: "2nd Molar",
};

function hasEveryToothLabelled({ dataset, view }: LabelledPhoto): boolean {
  return dataset === "tooth_types" || (dataset === "dentalmate_teeth" && view === "frontal");
}

export async function measureDetection(
  analyzer: PhotoAnalyzer,
  photos: LabelledPhoto[],
): Promise<Metric[]> {
  let [matchedCount, reportedCount, labelledCount] = [0, 0, 0];
  const numbering: boolean[] = [];
  const occlusalNumbering: boolean[] = [];
  for (const photo of photos.filter(hasEveryToothLabelled)) {
    const teeth = (await predictTeeth(analyzer, photo)) ?? [];
    const labelBoxes = photo.labels.map(({ box }) => box);
    const matches = matchTeeth(labelBoxes, teeth);
    matchedCount += matches.size;
    reportedCount += teeth.length;
    labelledCount += labelBoxes.length;
    if (photo.dataset !== "tooth_types") continue;
    for (const { box, category } of photo.labels) {
      const tooth = matches.get(box);
      if (!tooth) continue;
      const isCorrect = TYPE_CATEGORIES[tooth.fdi % 10] === category;
      numbering.push(isCorrect);
      if (photo.view.startsWith("occlusal")) occlusalNumbering.push(isCorrect);
    }
  }
  return [
    {
      name: "Tooth F1",
      value: (2 * matchedCount) / (reportedCount + labelledCount),
      counts: `${matchedCount} matched, ${reportedCount} reported, ${labelledCount} labelled`,
      target: 0.95,
    },
    computeRate("Numbering", 0.95, numbering),
    computeRate("Numbering, occlusal views", null, occlusalNumbering),
  ];
}
