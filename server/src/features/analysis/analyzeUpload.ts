import { normalizePhoto } from "./normalizePhoto.ts";
import type { DetectedTooth, PhotoAnalysis, PhotoAnalyzer, PhotoSlot } from "./photoAnalysis.ts";

/** Runs both production steps on `upload`, and returns boxes in its own oriented pixels. */
export async function analyzeUpload(
  analyzer: PhotoAnalyzer,
  upload: Buffer,
  slot: PhotoSlot,
): Promise<PhotoAnalysis> {
  const { jpeg, scale } = await normalizePhoto(upload);
  const { rejectionCode, teeth } = await analyzer.analyzePhoto(jpeg, slot);
  return {
    rejectionCode,
    teeth: teeth.map((tooth) => ({
      ...tooth,
      boundingBox: tooth.boundingBox.map((value) =>
        Math.round(value / scale),
      ) as DetectedTooth["boundingBox"],
    })),
  };
}
