import { hasErrorCode } from "@/api/apiError";
import { type PhotoSlot, type Report, type UnfinishedReport, uploadPhoto } from "@/api/generated";
import { PHOTO_SLOTS } from "@/helpers/capture/draftPhotos";
import { SubmissionError } from "@/helpers/processing/submissionFailure";
import { listSlotsToUpload } from "@/helpers/processing/uploadPlan";
import type { PhotoFiles } from "@/services/photoFiles";
import { deleteDraftPhoto, getDraft, updateDraftPhoto } from "@/stores/reportDraftStore";

import type { SubmissionContext } from "./submissionContext";

const UPLOAD_TIMEOUT_MS = 45_000;

interface PendingUpload {
  slot: PhotoSlot;
  fileName: string;
}

function markPhotoLost(photoFiles: PhotoFiles, slot: PhotoSlot): void {
  deleteDraftPhoto(photoFiles, slot);
  updateDraftPhoto(slot, { issue: "file_lost" });
}

/** Checks every file before the first upload, so that the user retakes all lost photos at once. */
function listPendingUploads(photoFiles: PhotoFiles, report: UnfinishedReport): PendingUpload[] {
  const { photos } = getDraft();
  const slots = listSlotsToUpload(report, photos);
  const uploads: PendingUpload[] = [];
  for (const slot of slots) {
    const { fileName } = photos[slot];
    if (fileName !== null && photoFiles.hasPhoto(fileName)) uploads.push({ slot, fileName });
    else markPhotoLost(photoFiles, slot);
  }
  if (uploads.length < slots.length) throw new SubmissionError("photos");
  return uploads;
}

async function sendPhoto(
  { photoFiles, signal, onProgress }: SubmissionContext,
  reportId: string,
  { slot, fileName }: PendingUpload,
  sentPhotoCount: number,
): Promise<Report> {
  const body = { slot, photo: await photoFiles.createFilePart(fileName) };
  const form = new FormData();
  form.append("slot", body.slot);
  form.append("photo", body.photo);
  try {
    const response = await uploadPhoto({
      path: { id: reportId },
      body,
      // The generated serializer would send React Native's file part as JSON.
      bodySerializer: () => form,
      // Without this header axios labels the form as URL-encoded, and Android fails the request.
      headers: { "Content-Type": "multipart/form-data" },
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
      onUploadProgress: ({ progress = 0 }) =>
        onProgress({ sentPhotoCount: sentPhotoCount + Math.min(progress, 1) }),
    });
    return response.data;
  } catch (error) {
    if (!hasErrorCode(error, "photo_unreadable") && !hasErrorCode(error, "photo_too_large"))
      throw error;
    markPhotoLost(photoFiles, slot);
    throw new SubmissionError("photos");
  }
}

/** Uploads each photo that is missing from `report` or was retaken, and returns the new report. */
export async function uploadPhotos(
  context: SubmissionContext,
  report: UnfinishedReport,
): Promise<Report> {
  const uploads = listPendingUploads(context.photoFiles, report);
  let sentPhotoCount = PHOTO_SLOTS.length - uploads.length;
  let latestReport: Report = report;
  for (const upload of uploads) {
    context.onProgress({ stage: "photos", sentPhotoCount });
    latestReport = await sendPhoto(context, report.id, upload, sentPhotoCount);
    updateDraftPhoto(upload.slot, { isUploaded: true });
    sentPhotoCount++;
  }
  return latestReport;
}
