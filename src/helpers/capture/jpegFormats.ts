export interface JpegFormat {
  maxSidePx: number;
  /** From 0 to 1. */
  quality: number;
}

/** The three photos of a report total at most 1.5 MB. */
export const MAX_UPLOAD_BYTES = 500_000;

export const UPLOAD_FORMAT: JpegFormat = { maxSidePx: 1280, quality: 0.8 };

/** For a photo that sensor noise takes past MAX_UPLOAD_BYTES in UPLOAD_FORMAT. */
export const COMPACT_UPLOAD_FORMAT: JpegFormat = { maxSidePx: 960, quality: 0.6 };

/** The input of the quality check. It is small, because Hermes decodes it without a JIT. */
export const SAMPLE_FORMAT: JpegFormat = { maxSidePx: 128, quality: 0.9 };
