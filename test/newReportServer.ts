import type { PhotoSlot, RejectedPhoto, Report, ReportInput } from "@/api/generated";
import { PHOTO_SLOTS } from "@/helpers/capture/draftPhotos";

import { apiMock } from "./apiMock";
import { buildReport, buildUnfinishedReport } from "./factories";

export const READY_REPORT = buildReport();
export const REPORT_PATH = `/reports/${READY_REPORT.id}`;
export const UPLOAD_PATH = `${REPORT_PATH}/photos`;

interface ReportServerState {
  uploadedSlots: PhotoSlot[];
  /** The job rejects these photos each time that it receives them. */
  unusablePhotos: RejectedPhoto[];
  /** Keeps a started job in `processing`. */
  isJobPaused: boolean;
}

export function listUploadRequestSlots(): unknown[] {
  return apiMock.history.post
    .filter(({ url }) => url === UPLOAD_PATH)
    .map(({ data }) => data.get("slot"));
}

/**
 * Answers the routes of one report as the server does. A `replyOnce` that was registered earlier
 * takes priority. A test may change the returned state at any time.
 */
export function mockReportServer(overrides: Partial<ReportServerState> = {}): ReportServerState {
  const state: ReportServerState = {
    uploadedSlots: [],
    unusablePhotos: [],
    isJobPaused: false,
    ...overrides,
  };
  let input: ReportInput;
  let rejectedPhotos: RejectedPhoto[] = [];

  function getUnfinishedReport(): Report {
    const { uploadedSlots } = state;
    const slots = rejectedPhotos.filter(({ slot }) => !uploadedSlots.includes(slot));
    const skippedCount = input.skipUnusablePhotos ? slots.length : 0;
    const report = buildUnfinishedReport({ mode: input.mode, uploadedSlots });
    if (input.mode === "answersOnly" || uploadedSlots.length + skippedCount === PHOTO_SLOTS.length)
      return { ...report, status: "processing" };
    return slots.length > 0
      ? { ...report, status: "failed", failure: { code: "photos_unusable", slots } }
      : report;
  }

  function runJob(): Report {
    rejectedPhotos = state.unusablePhotos.filter(({ slot }) => state.uploadedSlots.includes(slot));
    state.uploadedSlots = state.uploadedSlots.filter(
      (slot) => !rejectedPhotos.some((photo) => photo.slot === slot),
    );
    return rejectedPhotos.length === 0 ? READY_REPORT : getUnfinishedReport();
  }

  apiMock.onPost("/questionnaires").reply(201, { id: READY_REPORT.questionnaireId });
  apiMock.onPost("/reports").reply(({ data }) => {
    input = JSON.parse(data);
    return [200, getUnfinishedReport()];
  });
  apiMock.onPost(UPLOAD_PATH).reply(({ data }) => {
    state.uploadedSlots = [...new Set([...state.uploadedSlots, data.get("slot")])];
    return [200, getUnfinishedReport()];
  });
  apiMock
    .onGet(REPORT_PATH)
    .reply(() => [200, state.isJobPaused ? getUnfinishedReport() : runJob()]);
  return state;
}
