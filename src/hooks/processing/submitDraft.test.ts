import { apiMock, buildProblem, getRequestBodies } from "@test/apiMock";
import { createMemoryPhotoFiles } from "@test/captureFakes";
import { buildCompleteDraft } from "@test/newReportFactories";
import {
  listUploadRequestSlots,
  mockReportServer,
  READY_REPORT,
  UPLOAD_PATH,
} from "@test/newReportServer";

import { configureHttpClient } from "@/api/httpClient";
import type { ReportDraft } from "@/helpers/questionnaire/reportDraft";
import { getDraft, setDraft } from "@/stores/reportDraftStore";

import { submitDraft } from "./submitDraft";

const UPLOADED = { isUploaded: true };
const ALL_UPLOADED = { front: UPLOADED, upper: UPLOADED, lower: UPLOADED };
const CONFIRMED_WITH_ISSUE = { issue: "blurred", rejectionCount: 2 } as const;

beforeAll(() => {
  configureHttpClient({ apiUrl: "", getSessionToken: () => "token", onSessionRejected: jest.fn() });
});

function runSubmission(draft: ReportDraft) {
  setDraft(draft);
  return submitDraft({
    photoFiles: createMemoryPhotoFiles(["front.jpg", "upper.jpg", "lower.jpg"]),
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
}

it("sends the draft's answers as the questionnaire", async () => {
  mockReportServer();

  await runSubmission(buildCompleteDraft());

  expect(getRequestBodies("post", "/questionnaires")).toEqual([
    {
      answers: [
        { questionId: "pain", value: ["mild"] },
        { questionId: "concerns", value: ["none"] },
      ],
    },
  ]);
});

it("discards the outdated report and uploads every photo again after the answers changed", async () => {
  apiMock.onDelete("/reports/outdated").reply(204);
  mockReportServer();

  await runSubmission(buildCompleteDraft({ reportId: "outdated" }, ALL_UPLOADED));

  expect(apiMock.history.delete).toHaveLength(1);
  expect(listUploadRequestSlots()).toEqual(["front", "upper", "lower"]);
});

it("completes when the outdated report no longer exists", async () => {
  apiMock.onDelete("/reports/outdated").reply(404, buildProblem("not_found"));
  mockReportServer();

  await expect(runSubmission(buildCompleteDraft({ reportId: "outdated" }))).resolves.toEqual(
    READY_REPORT,
  );
});

it("saves the answers again when the server has discarded the questionnaire", async () => {
  apiMock.onPost("/reports").replyOnce(404, buildProblem("not_found"));
  mockReportServer();

  await runSubmission(
    buildCompleteDraft({ questionnaireId: "discarded", reportId: "discarded" }, ALL_UPLOADED),
  );

  expect(getDraft()).toMatchObject({
    questionnaireId: READY_REPORT.questionnaireId,
    reportId: READY_REPORT.id,
  });
});

it("reads the report again when an upload returns report_not_editable", async () => {
  apiMock.onPost(UPLOAD_PATH).replyOnce(() => {
    serverState.uploadedSlots = ["front", "upper", "lower"];
    return [409, buildProblem("report_not_editable")];
  });
  const serverState = mockReportServer();

  await expect(runSubmission(buildCompleteDraft())).resolves.toEqual(READY_REPORT);
  expect(listUploadRequestSlots()).toEqual(["front"]);
});

it("uploads a retaken photo before the missing one that starts the job", async () => {
  mockReportServer({ uploadedSlots: ["upper", "lower"] });

  await runSubmission(buildCompleteDraft({}, { upper: UPLOADED }));

  expect(listUploadRequestSlots()).toEqual(["lower", "front"]);
});

it("uploads a photo that the phone rejected, and skips nothing when the server accepts it", async () => {
  mockReportServer();

  await runSubmission(buildCompleteDraft({}, { upper: CONFIRMED_WITH_ISSUE }));

  expect(listUploadRequestSlots()).toContain("upper");
  expect(getRequestBodies("post", "/reports")).toEqual([
    { questionnaireId: READY_REPORT.questionnaireId, mode: "photo" },
  ]);
});

it("skips a photo that the user went on with when the server also rejects it", async () => {
  mockReportServer({ unusablePhotos: [{ slot: "upper", reason: "blurred" }] });

  await runSubmission(buildCompleteDraft({}, { upper: CONFIRMED_WITH_ISSUE }));

  expect(getRequestBodies("post", "/reports").at(-1)).toMatchObject({ skipUnusablePhotos: true });
});

it("counts a server rejection once when the draft is submitted again unchanged", async () => {
  mockReportServer({ unusablePhotos: [{ slot: "upper", reason: "blurred" }] });
  await expect(runSubmission(buildCompleteDraft())).rejects.toMatchObject({ kind: "photos" });

  await expect(runSubmission(getDraft())).rejects.toMatchObject({ kind: "photos" });

  expect(getDraft().photos.upper.rejectionCount).toBe(1);
});
