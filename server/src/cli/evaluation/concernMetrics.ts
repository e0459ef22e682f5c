import { type Box, getArea, intersectBoxes } from "../../features/analysis/box.ts";
import type { PhotoAnalyzer } from "../../features/analysis/photoAnalysis.ts";
import { type LabelledPhoto, selectBoxes } from "./labelledPhotos.ts";
import { computeRate, type Metric } from "./metric.ts";
import { matchTeeth, predictTeeth } from "./predictions.ts";

/** Assigns each cavity to the tooth box that covers most of it. */
function findCavityTeeth(toothBoxes: Box[], cavityBoxes: Box[]): Set<Box> {
  return new Set(
    cavityBoxes.flatMap((cavityBox) =>
      toothBoxes
        .map((box) => ({ box, area: getArea(intersectBoxes(box, cavityBox)) }))
        .filter(({ area }) => area > 0)
        .sort((first, second) => second.area - first.area)
        .slice(0, 1)
        .map(({ box }) => box),
    ),
  );
}

export async function measureConcern(
  analyzer: PhotoAnalyzer,
  photos: LabelledPhoto[],
): Promise<Metric[]> {
  const acceptance: boolean[] = [];
  const recall: boolean[] = [];
  const noConcern: boolean[] = [];
  const noFlag: boolean[] = [];
  for (const photo of photos.filter(({ dataset }) => dataset === "dentalai")) {
    const teeth = await predictTeeth(analyzer, photo);
    acceptance.push(teeth !== null);
    if (!teeth) continue;
    const toothBoxes = selectBoxes(photo, ["Tooth"]);
    const matches = matchTeeth(toothBoxes, teeth);
    // A labelled tooth that was not detected counts as missed.
    for (const box of findCavityTeeth(toothBoxes, selectBoxes(photo, ["Cavity"]))) {
      recall.push(matches.get(box)?.level === "concern");
    }
    if (selectBoxes(photo, ["Caries", "Cavity", "Crack"]).length === 0) {
      noConcern.push(teeth.every(({ level }) => level !== "concern"));
      noFlag.push(teeth.every(({ level }) => level === "none"));
    }
  }
  return [
    computeRate("Concern recall", 0.6, recall),
    computeRate("No false concern", 0.97, noConcern),
    computeRate("No false flag", null, noFlag),
    computeRate("Acceptance of dentalai, close-ups included", null, acceptance),
  ];
}
