import type { SubmissionProgress } from "@/helpers/processing/submissionProgress";
import type { PhotoFiles } from "@/services/photoFiles";

export interface SubmissionContext {
  photoFiles: PhotoFiles;
  signal: AbortSignal;
  onProgress: (changes: Partial<SubmissionProgress>) => void;
}
