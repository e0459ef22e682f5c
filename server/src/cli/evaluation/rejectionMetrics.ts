import { readFile } from "node:fs/promises";
import { analyzeUpload } from "../../features/analysis/analyzeUpload.ts";
import {
  PHOTO_SLOTS,
  type PhotoAnalyzer,
  type PhotoSlot,
  REJECTION_CODES,
  type RejectionCode,
} from "../../features/analysis/photoAnalysis.ts";
import type { LabelledPhoto } from "./labelledPhotos.ts";
import { computeRate, type Metric } from "./metric.ts";
import { blurPhoto, darkenPhoto } from "./perturbations.ts";

export async function measureRejection(
  analyzer: PhotoAnalyzer,
  photos: LabelledPhoto[],
  noMouthPictures: Buffer[],
): Promise<Metric[]> {
  const trials: { expectedCode: RejectionCode; actualCode: RejectionCode | null }[] = [];
  async function runTrial(
    expectedCode: RejectionCode,
    upload: Buffer,
    slot: PhotoSlot,
  ): Promise<void> {
    const { rejectionCode } = await analyzeUpload(analyzer, upload, slot);
    trials.push({ expectedCode, actualCode: rejectionCode });
  }

  for (const slot of PHOTO_SLOTS) {
    for (const { path, slots } of photos.filter(({ dataset }) => dataset === "zenodo_caries")) {
      if (slots.includes(slot)) {
        await runTrial("too_dark", (await darkenPhoto(path)).upload, slot);
        await runTrial("blurred", (await blurPhoto(path)).upload, slot);
      } else {
        await runTrial("wrong_slot", await readFile(path), slot);
      }
    }
    for (const picture of noMouthPictures) await runTrial("no_mouth", picture, slot);
  }

  return REJECTION_CODES.map((code) => {
    const codeTrials = trials.filter(({ expectedCode }) => expectedCode === code);
    const outcomes = codeTrials.map(({ actualCode }) => actualCode !== null);
    const exactCount = codeTrials.filter(({ actualCode }) => actualCode === code).length;
    const rate = computeRate(`Rejection, ${code}`, 0.95, outcomes);
    return { ...rate, counts: `${rate.counts}, ${exactCount} with that code` };
  });
}
