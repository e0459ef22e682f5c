import { startInferenceWorker } from "./inference.ts";
import { scoreMarks, selectLevel } from "./markClassification.ts";
import type { PhotoAnalysis, PhotoAnalyzer, PhotoSlot } from "./photoAnalysis.ts";
import { findRejectionCode } from "./photoRejection.ts";
import { decodeImage } from "./rgbImage.ts";
import { detectTeeth } from "./toothDetection.ts";
import { numberTeeth } from "./toothNumbering.ts";

/** Loads the models. The analyzer expects the output of normalizePhoto. */
export async function createOnnxPhotoAnalyzer(): Promise<PhotoAnalyzer> {
  const runModel = await startInferenceWorker();

  async function analyzePhoto(jpeg: Buffer, slot: PhotoSlot): Promise<PhotoAnalysis> {
    const image = await decodeImage(jpeg);
    const detection = await detectTeeth(runModel, image);
    const rejectionCode = findRejectionCode(detection, slot);
    if (rejectionCode) return { rejectionCode, teeth: [] };

    const numberedTeeth = numberTeeth(detection.candidates, slot);
    const scoredTeeth = await scoreMarks(runModel, image, detection.region, numberedTeeth);
    return {
      rejectionCode: null,
      teeth: scoredTeeth.map((tooth) => ({
        fdi: tooth.fdi,
        boundingBox: [tooth.box.x, tooth.box.y, tooth.box.width, tooth.box.height],
        level: selectLevel(tooth, slot),
      })),
    };
  }

  return { analyzePhoto };
}
