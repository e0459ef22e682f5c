import { create } from "zustand";
import { persist } from "zustand/middleware";

import type { PhotoSlot } from "@/api/generated";
import type { DraftPhoto } from "@/helpers/capture/draftPhotos";
import type { ReportDraft } from "@/helpers/questionnaire/reportDraft";
import type { PhotoFiles } from "@/services/photoFiles";

import { createPersistOptions } from "./createPersistOptions";

interface ReportDraftState {
  draft: ReportDraft | null;
}

export const useReportDraftStore = create<ReportDraftState>()(
  persist((): ReportDraftState => ({ draft: null }), createPersistOptions("reportDraft")),
);

export function getDraft(): ReportDraft {
  const { draft } = useReportDraftStore.getState();
  if (!draft) throw new Error("getDraft was called while draft is null");
  return draft;
}

export function setDraft(draft: ReportDraft): void {
  useReportDraftStore.setState({ draft });
}

/** Has no effect without a draft, so a late response cannot restore one after sign-out. */
export function updateDraft(changes: Partial<ReportDraft>): void {
  useReportDraftStore.setState(({ draft }) => ({ draft: draft && { ...draft, ...changes } }));
}

export function updateDraftPhoto(slot: PhotoSlot, changes: Partial<DraftPhoto>): void {
  const { photos } = getDraft();
  updateDraft({ photos: { ...photos, [slot]: { ...photos[slot], ...changes } } });
}

/** Empties `slot` for a retake. Its `issue` and `rejectionCount` stay. */
export function deleteDraftPhoto(photoFiles: PhotoFiles, slot: PhotoSlot): void {
  const { fileName } = getDraft().photos[slot];
  updateDraftPhoto(slot, { fileName: null, isConfirmed: false, isUploaded: false });
  if (fileName !== null) photoFiles.deletePhoto(fileName);
}

export function deleteDraft(photoFiles: PhotoFiles): Promise<void> {
  useReportDraftStore.setState({ draft: null });
  return photoFiles.deleteAllPhotos();
}
