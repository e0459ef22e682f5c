import { containsPoint, getCenter } from "../../features/analysis/box.ts";
import type { PhotoAnalyzer } from "../../features/analysis/photoAnalysis.ts";
import { isMolar } from "../../features/analysis/toothNumbering.ts";
import { type LabelledPhoto, selectBoxes } from "./labelledPhotos.ts";
import { computeRate, type Metric } from "./metric.ts";
import { dimPhoto, padPhoto, type Perturbation, rotatePhoto } from "./perturbations.ts";
import { predictTeeth } from "./predictions.ts";

const SELFIE_CONDITIONS: Record<string, Perturbation> = {
  "+15° tilt": (path) => rotatePhoto(path, 15),
  "-15° tilt": (path) => rotatePhoto(path, -15),
  "dim warm light": dimPhoto,
  "mouth at 40% of the frame": padPhoto,
};

type Outcomes = Record<
  "acceptance" | "sensitivity" | "specificity" | "molarSpecificity",
  boolean[]
>;

async function collectOutcomes(
  analyzer: PhotoAnalyzer,
  photos: LabelledPhoto[],
  perturbPhoto?: Perturbation,
): Promise<Outcomes> {
  const outcomes: Outcomes = {
    acceptance: [],
    sensitivity: [],
    specificity: [],
    molarSpecificity: [],
  };
  for (const photo of photos.filter(({ dataset }) => dataset === "zenodo_caries")) {
    const perturbed = await perturbPhoto?.(photo.path);
    const prediction = await predictTeeth(analyzer, photo, perturbed?.upload);
    const teeth = (prediction ?? []).map(({ box, fdi, level }) => ({
      center: perturbed?.mapToSource?.(getCenter(box)) ?? getCenter(box),
      isMolar: isMolar(fdi),
      isFlagged: level !== "none",
    }));
    const decayBoxes = selectBoxes(photo, ["D", "d"]);
    outcomes.acceptance.push(prediction !== null);
    for (const box of decayBoxes) {
      const isFound = teeth.some((tooth) => tooth.isFlagged && containsPoint(box, tooth.center));
      outcomes.sensitivity.push(isFound);
    }
    for (const { center, isMolar, isFlagged } of teeth) {
      if (decayBoxes.some((box) => containsPoint(box, center))) continue;
      outcomes.specificity.push(!isFlagged);
      if (isMolar) outcomes.molarSpecificity.push(!isFlagged);
    }
  }
  return outcomes;
}

export async function measureDecay(
  analyzer: PhotoAnalyzer,
  photos: LabelledPhoto[],
): Promise<Metric[]> {
  const outcomes = await collectOutcomes(analyzer, photos);
  const sensitivity = computeRate("Sensitivity", 0.9, outcomes.sensitivity);
  const metrics = [
    sensitivity,
    computeRate("Specificity", 0.95, outcomes.specificity),
    computeRate("Molar specificity", 0.8, outcomes.molarSpecificity),
    computeRate("Acceptance", 0.97, outcomes.acceptance),
  ];
  for (const [condition, perturbPhoto] of Object.entries(SELFIE_CONDITIONS)) {
    const perturbed = await collectOutcomes(analyzer, photos, perturbPhoto);
    const rate = computeRate(`Relative sensitivity, ${condition}`, 0.95, perturbed.sensitivity);
    metrics.push({ ...rate, value: rate.value / sensitivity.value });
  }
  return metrics;
}
