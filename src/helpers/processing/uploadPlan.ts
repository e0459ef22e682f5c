import type { PhotoSlot, UnfinishedReport } from "@/api/generated";
import { type DraftPhotos, PHOTO_SLOTS } from "@/helpers/capture/draftPhotos";

/** Lists replacements first, because the upload that fills the last empty slot starts the job. */
export function listSlotsToUpload(
  { mode, uploadedSlots, failure }: UnfinishedReport,
  photos: DraftPhotos,
): PhotoSlot[] {
  if (mode === "answersOnly") return [];

  const rejectedSlots = failure?.slots.map(({ slot }) => slot) ?? [];
  const replacedSlots = uploadedSlots.filter((slot) => !photos[slot].isUploaded);
  const emptySlots = PHOTO_SLOTS.filter((slot) => !uploadedSlots.includes(slot));
  // The server would reject the same photo again.
  const fillableSlots = emptySlots.filter(
    (slot) => !(rejectedSlots.includes(slot) && photos[slot].isUploaded),
  );
  return [...replacedSlots, ...fillableSlots];
}
