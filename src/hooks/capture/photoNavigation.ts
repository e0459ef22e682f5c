import type { PhotoSlot } from "@/api/generated";
import { listUnconfirmedSlots, PHOTO_SLOTS } from "@/helpers/capture/draftPhotos";
import { getDraft, updateDraft, updateDraftPhoto } from "@/stores/reportDraftStore";

// The photo step always shows the first unconfirmed slot.

export function confirmPhoto(slot: PhotoSlot): void {
  updateDraftPhoto(slot, { isConfirmed: true });
  if (listUnconfirmedSlots(getDraft().photos).length === 0) updateDraft({ step: "processing" });
}

export function returnToQuestions(): void {
  updateDraft({ step: "questions" });
}

/** Opens the review of the photo before `slot`, or the last question from the first slot. */
export function returnFromSlot(slot: PhotoSlot): void {
  const previousSlot = PHOTO_SLOTS[PHOTO_SLOTS.indexOf(slot) - 1];
  if (previousSlot) updateDraftPhoto(previousSlot, { isConfirmed: false });
  else returnToQuestions();
}
