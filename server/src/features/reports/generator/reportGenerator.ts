import type { PhotoSlot } from "../../analysis/photoAnalysis.ts";
import type { Answer } from "../../questionnaires/schemas.ts";
import type { ReportContent, ReportFailure, ReportMode } from "../schemas.ts";

export interface GenerationInput {
  mode: ReportMode;
  answers: Answer[];
  /** Lacks a slot whose photo was rejected earlier and then skipped. */
  photos: { slot: PhotoSlot; jpeg: Buffer }[];
  skipUnusablePhotos: boolean;
}

export type GenerationResult =
  { status: "ready"; content: ReportContent } | { status: "failed"; failure: ReportFailure };

export interface ReportGenerator {
  generateReport(input: GenerationInput): Promise<GenerationResult>;
}
