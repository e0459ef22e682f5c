import { advanceTimers } from "@test/advanceTimers";
import { apiMock, buildProblem, getRequestBodies } from "@test/apiMock";
import { buildAccount, buildUnfinishedReport } from "@test/factories";
import { setOnline } from "@test/network";
import {
  buildAnsweredDraft,
  buildCompleteDraft,
  CONCERNS_QUESTION,
  PAIN_QUESTION,
} from "@test/newReportFactories";
import { mockQuestions, renderNewReport } from "@test/newReportRender";
import {
  listUploadRequestSlots,
  mockReportServer,
  REPORT_PATH,
  UPLOAD_PATH,
} from "@test/newReportServer";
import { pressButton } from "@test/pressButton";
import { screen } from "@testing-library/react-native";

import type { ProblemCode, ReportFailure } from "@/api/generated";
import { REPORT_POLL_TIMEOUT_MS } from "@/hooks/processing/pollReport";
import { getDraft } from "@/stores/reportDraftStore";

const ALLOWANCE_INTACT_TEXT = "Your free report isn't used up";

function mockStartProblem(code: ProblemCode) {
  apiMock.onPost("/reports").replyOnce(400, buildProblem(code));
  mockReportServer();
}

function mockJobFailure(code: ReportFailure["code"]) {
  apiMock
    .onGet(REPORT_PATH)
    .replyOnce(200, buildUnfinishedReport({ status: "failed", failure: { code, slots: [] } }));
  mockReportServer();
}

it.each([
  ["internal_error", "We couldn't make your report"],
  ["rate_limited", "Too many tries just now"],
  ["daily_limit_reached", "That's the limit for today"],
  ["consent_required", "We need your permission"],
] as const)("explains %s, and completes on Retry", async (code, title) => {
  mockStartProblem(code);
  await renderNewReport(buildCompleteDraft());
  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByText(ALLOWANCE_INTACT_TEXT)).toBeOnTheScreen();

  await pressButton("Retry");

  expect(await screen.findByText("Your tooth map")).toBeOnTheScreen();
});

it("saves the questionnaire once when Retry follows a failed upload", async () => {
  apiMock.onPost(UPLOAD_PATH).networkErrorOnce();
  mockReportServer();
  await renderNewReport(buildCompleteDraft());
  await screen.findByText("We couldn't reach Toothnote");

  await pressButton("Retry");

  await screen.findByText("Your tooth map");
  expect(getRequestBodies("post", "/questionnaires")).toHaveLength(1);
});

it("uploads nothing again when Retry follows a failed job", async () => {
  mockJobFailure("generation_failed");
  await renderNewReport(buildCompleteDraft());

  await pressButton("Retry");

  await screen.findByText("Your tooth map");
  expect(listUploadRequestSlots()).toEqual(["front", "upper", "lower"]);
});

it("shows the offline state, and resumes on reconnection", async () => {
  apiMock.onPost("/questionnaires").networkErrorOnce();
  mockReportServer();
  setOnline(false);
  await renderNewReport(buildCompleteDraft());
  expect(await screen.findByText("Waiting for a connection")).toBeOnTheScreen();

  setOnline(true);

  expect(await screen.findByText("Your tooth map")).toBeOnTheScreen();
});

it("offers Retry after the polling timeout", async () => {
  mockReportServer({ isJobPaused: true });
  await renderNewReport(buildCompleteDraft());

  await advanceTimers(REPORT_POLL_TIMEOUT_MS);

  expect(await screen.findByText("This is taking too long")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("keeps the draft and its photos on Finish later", async () => {
  mockStartProblem("daily_limit_reached");
  const { photoFiles } = await renderNewReport(buildCompleteDraft());

  await pressButton("Finish later");

  expect(screen).toHavePathname("/");
  expect(getDraft().step).toBe("processing");
  expect(photoFiles.fileNames.size).toBe(3);
});

it("opens the profile after consent_required", async () => {
  mockStartProblem("consent_required");
  await renderNewReport(buildCompleteDraft());

  await pressButton("Open my profile");

  expect(screen).toHavePathname("/profile");
});

it("opens the first unanswered question after invalid_answers", async () => {
  apiMock.onPost("/questionnaires").reply(400, buildProblem("invalid_answers"));
  mockQuestions([
    PAIN_QUESTION,
    { ...PAIN_QUESTION, id: "tobacco", title: "Do you smoke?" },
    CONCERNS_QUESTION,
  ]);
  await renderNewReport(buildCompleteDraft());

  await pressButton("Check my answers");

  expect(await screen.findByText("Do you smoke?")).toBeOnTheScreen();
});

it("explains the photo step after mode_mismatch on an 18th birthday", async () => {
  mockStartProblem("mode_mismatch");
  apiMock.onGet("/account").reply(200, buildAccount({ isMinor: false }));
  await renderNewReport(buildAnsweredDraft({ mode: "answersOnly", step: "processing" }), {
    account: buildAccount({ isMinor: true }),
  });

  expect(await screen.findByText("Your report now has photos")).toBeOnTheScreen();
  expect(getRequestBodies("post", "/reports")).toMatchObject([{ mode: "answersOnly" }]);
});

describe("when another report has used the allowance", () => {
  it.each([
    ["the request", mockStartProblem],
    ["the job", mockJobFailure],
  ])("shows the reset date after %s fails", async (_name, mockFailure) => {
    mockFailure("allowance_used");
    await renderNewReport(buildCompleteDraft());

    expect(await screen.findByText(/unlocks on 1 February/)).toBeOnTheScreen();
    expect(screen.queryByText(ALLOWANCE_INTACT_TEXT)).toBeNull();
  });

  it("opens the Reports tab", async () => {
    mockStartProblem("allowance_used");
    await renderNewReport(buildCompleteDraft());

    await pressButton("See my reports");

    expect(screen).toHavePathname("/reports");
  });

  it("discards the draft on the phone and on the server", async () => {
    mockJobFailure("allowance_used");
    const { photoFiles } = await renderNewReport(buildCompleteDraft());

    await pressButton("Discard this report");

    expect(screen).toHavePathname("/");
    expect(photoFiles.fileNames.size).toBe(0);
    expect(apiMock.history.delete).toMatchObject([{ url: REPORT_PATH }]);
  });
});
