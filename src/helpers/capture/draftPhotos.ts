import type { PhotoSlot, RejectionCode } from "@/api/generated";

/** In capture order. */
export const PHOTO_SLOTS: readonly PhotoSlot[] = ["front", "upper", "lower"];

const REJECTION_COUNT_BEFORE_SKIP = 2;

/** `file_lost`: the OS removed the file, or the server could not decode it. */
export type PhotoIssue = RejectionCode | "file_lost";

export interface DraftPhoto {
  /** A name in PhotoFiles. A URI would not survive an iOS update, which moves the sandbox. */
  fileName: string | null;
  /** Why the slot's latest photo was rejected. It stays set until the next one is taken. */
  issue: PhotoIssue | null;
  /** Rejections by the phone and by the server together. */
  rejectionCount: number;
  /** True once the user has moved on from this photo, with or without an `issue`. */
  isConfirmed: boolean;
  isUploaded: boolean;
}

export type DraftPhotos = Record<PhotoSlot, DraftPhoto>;

const EMPTY_PHOTO: DraftPhoto = {
  fileName: null,
  issue: null,
  rejectionCount: 0,
  isConfirmed: false,
  isUploaded: false,
};

export const EMPTY_PHOTOS: DraftPhotos = {
  front: EMPTY_PHOTO,
  upper: EMPTY_PHOTO,
  lower: EMPTY_PHOTO,
};

export function listUnconfirmedSlots(photos: DraftPhotos): PhotoSlot[] {
  return PHOTO_SLOTS.filter((slot) => !photos[slot].isConfirmed);
}

export function hasCaptureStarted(photos: DraftPhotos): boolean {
  return Object.values(photos).some(({ fileName, issue }) => fileName !== null || issue !== null);
}

/** Returns true when the user may go on although `photo` is rejected. */
export function canSkipPhoto({ fileName, issue, rejectionCount }: DraftPhoto): boolean {
  return fileName !== null && issue !== null && rejectionCount >= REJECTION_COUNT_BEFORE_SKIP;
}

/** Returns true when the user has agreed that the report may leave `photo` out. */
export function isSkipAgreed({ isConfirmed, issue }: DraftPhoto): boolean {
  return isConfirmed && issue !== null;
}
