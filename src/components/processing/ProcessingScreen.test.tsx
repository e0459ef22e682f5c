import { advanceTimers } from "@test/advanceTimers";
import { apiMock, getRequestBodies, replyNever } from "@test/apiMock";
import { buildAccount } from "@test/factories";
import { buildAnsweredDraft, buildCompleteDraft } from "@test/newReportFactories";
import { renderNewReport } from "@test/newReportRender";
import {
  listUploadRequestSlots,
  mockReportServer,
  REPORT_PATH,
  UPLOAD_PATH,
} from "@test/newReportServer";
import { pressButton } from "@test/pressButton";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo } from "react-native";

import { useReportDraftStore } from "@/stores/reportDraftStore";

async function renderReadyReport() {
  mockReportServer();
  const services = await renderNewReport(buildCompleteDraft());
  await screen.findByText("Your tooth map");
  return services;
}

it("shows the first stage while the answers are being saved", async () => {
  apiMock.onPost("/questionnaires").reply(replyNever);
  await renderNewReport(buildCompleteDraft());

  expect(screen.getByText("Saving your answers")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 0 });
});

it("shows the progress of an upload", async () => {
  apiMock.onPost(UPLOAD_PATH).replyOnce(({ onUploadProgress }) => {
    onUploadProgress({ progress: 0.6 });
    return replyNever();
  });
  mockReportServer();
  await renderNewReport(buildCompleteDraft());

  expect(await screen.findByText("Sending photo 1 of 3")).toBeOnTheScreen();
  expect(screen.getByText("20%")).toBeOnTheScreen();
});

it("shows and announces the analysis once the photos are sent", async () => {
  mockReportServer({ isJobPaused: true });
  await renderNewReport(buildCompleteDraft());

  expect(await screen.findByText("3 of 3 photos sent")).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Looking at each tooth");
});

it("has no photo stage and uploads nothing for an under-18", async () => {
  mockReportServer({ isJobPaused: true });
  await renderNewReport(buildAnsweredDraft({ mode: "answersOnly", step: "processing" }), {
    account: buildAccount({ isMinor: true }),
  });

  expect(await screen.findByText("Answers saved")).toBeOnTheScreen();
  expect(screen.queryByText(/photo/)).toBeNull();
  expect(getRequestBodies("post", "/reports")).toMatchObject([{ mode: "answersOnly" }]);
  expect(listUploadRequestSlots()).toEqual([]);
});

it("stops polling when it is closed", async () => {
  mockReportServer({ isJobPaused: true });
  await renderNewReport(buildCompleteDraft());
  await screen.findByText("3 of 3 photos sent");

  await pressButton("Save and close");
  apiMock.resetHistory();
  await advanceTimers(5000);

  expect(apiMock.history.get.filter(({ url }) => url === REPORT_PATH)).toEqual([]);
});

describe("when the report is ready", () => {
  it("opens it with a haptic cue", async () => {
    const { haptics } = await renderReadyReport();

    expect(screen).toHavePathname(REPORT_PATH);
    expect(haptics.playCue).toHaveBeenLastCalledWith("success");
  });

  it("deletes the draft and its photos", async () => {
    const { photoFiles } = await renderReadyReport();

    expect(useReportDraftStore.getState().draft).toBeNull();
    expect(photoFiles.fileNames.size).toBe(0);
  });

  it("goes back from the report to Home, which shows the allowance as used", async () => {
    await renderReadyReport();

    await act(async () => router.back());

    expect(screen).toHavePathname("/");
    expect(await screen.findByText("0 reports left this month")).toBeOnTheScreen();
  });
});
