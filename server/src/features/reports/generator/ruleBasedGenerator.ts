import type { PhotoAnalyzer } from "../../analysis/photoAnalysis.ts";
import type { RejectedPhoto } from "../schemas.ts";
import { composeAnswersOnlyReport, composePhotoReport } from "./composeReport.ts";
import type { ReportGenerator } from "./reportGenerator.ts";
import type { ToothResultsBySlot } from "./toothMap.ts";

export function createRuleBasedGenerator(photoAnalyzer: PhotoAnalyzer): ReportGenerator {
  return {
    async generateReport({ mode, answers, photos, skipUnusablePhotos }) {
      if (mode === "answersOnly") {
        return { status: "ready", content: composeAnswersOnlyReport(answers) };
      }

      const analyses = await Promise.all(
        photos.map(async ({ slot, jpeg }) => ({
          slot,
          ...(await photoAnalyzer.analyzePhoto(jpeg, slot)),
        })),
      );
      const rejections: RejectedPhoto[] = [];
      const resultsBySlot: ToothResultsBySlot = {};
      for (const { slot, rejectionCode, teeth } of analyses) {
        if (rejectionCode) rejections.push({ slot, reason: rejectionCode });
        else resultsBySlot[slot] = teeth;
      }

      if (rejections.length > 0 && !skipUnusablePhotos) {
        return { status: "failed", failure: { code: "photos_unusable", slots: rejections } };
      }
      return { status: "ready", content: composePhotoReport(answers, resultsBySlot) };
    },
  };
}
