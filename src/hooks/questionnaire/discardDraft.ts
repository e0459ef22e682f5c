import { discardReport } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import type { PhotoFiles } from "@/services/photoFiles";
import { deleteDraft, useReportDraftStore } from "@/stores/reportDraftStore";

/** Deletes the draft from the phone, and its unfinished report from the server. */
export async function discardDraft(photoFiles: PhotoFiles): Promise<void> {
  const reportId = useReportDraftStore.getState().draft?.reportId;
  // When the request fails, the server's purge job still deletes the photos at purgeAfter.
  await Promise.allSettled([
    deleteDraft(photoFiles),
    reportId && discardReport({ path: { id: reportId } }),
  ]);
  // The report may have become ready, and used the allowance, after Processing was closed.
  if (reportId) await queryClient.invalidateQueries();
}
