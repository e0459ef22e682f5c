export const PHOTO_SLOTS = ["front", "upper", "lower"] as const;
export type PhotoSlot = (typeof PHOTO_SLOTS)[number];

/** In ascending order of severity. */
export const TOOTH_LEVELS = ["none", "watch", "concern"] as const;
export type ToothLevel = (typeof TOOTH_LEVELS)[number];

export const REJECTION_CODES = ["too_dark", "blurred", "wrong_slot", "no_mouth"] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

export interface DetectedTooth {
  fdi: number;
  boundingBox: [x: number, y: number, width: number, height: number];
  level: ToothLevel;
}

export interface PhotoAnalysis {
  rejectionCode: RejectionCode | null;
  /** Empty when `rejectionCode` is not null. */
  teeth: DetectedTooth[];
}

export interface PhotoAnalyzer {
  analyzePhoto(jpeg: Buffer, slot: PhotoSlot): Promise<PhotoAnalysis>;
}
