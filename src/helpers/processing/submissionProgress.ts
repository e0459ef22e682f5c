import { PHOTO_SLOTS } from "@/helpers/capture/draftPhotos";

/** In order. An answers-only report has no `photos` stage. */
export const SUBMISSION_STAGES = ["answers", "photos", "analysis", "ready"] as const;
export type SubmissionStage = (typeof SUBMISSION_STAGES)[number];

export interface SubmissionProgress {
  stage: SubmissionStage;
  /** Its fractional part is the progress of the current upload. */
  sentPhotoCount: number;
}

const STAGE_START_FRACTIONS: Record<SubmissionStage, number> = {
  answers: 0,
  photos: 0.125,
  analysis: 0.75,
  ready: 1,
};

/** Returns the progress over all stages, from 0 to 1. */
export function computeCompletedFraction({ stage, sentPhotoCount }: SubmissionProgress): number {
  if (stage !== "photos") return STAGE_START_FRACTIONS[stage];
  const { photos: startFraction, analysis: endFraction } = STAGE_START_FRACTIONS;
  return startFraction + ((endFraction - startFraction) * sentPhotoCount) / PHOTO_SLOTS.length;
}
