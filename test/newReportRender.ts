import { act, fireEvent, screen } from "@testing-library/react-native";
import { type Href, router } from "expo-router";

import type { Account } from "@/api/generated";
import type { ReportDraft } from "@/helpers/questionnaire/reportDraft";
import type { Services } from "@/services/services";
import { setDraft } from "@/stores/reportDraftStore";

import { advanceTimers } from "./advanceTimers";
import { apiMock } from "./apiMock";
import { createFakeCamera, createMemoryPhotoFiles, type FakeCamera } from "./captureFakes";
import { CONCERNS_QUESTION, PAIN_QUESTION } from "./newReportFactories";
import { pressButton } from "./pressButton";
import { renderApp } from "./render";
import { USABLE_JPEG } from "./sampleJpegs";

interface NewReportOptions {
  account?: Account;
  camera?: FakeCamera;
  /** Defaults to the route of the draft's step. */
  href?: Href;
  /** The photo files on the phone. Defaults to all of the draft's. */
  fileNames?: string[];
}

type NewReportServices = Omit<Services, "camera" | "photoFiles"> & {
  camera: FakeCamera;
  photoFiles: ReturnType<typeof createMemoryPhotoFiles>;
};

export function mockQuestions(questions = [PAIN_QUESTION, CONCERNS_QUESTION]): void {
  apiMock.onGet("/questions").reply(200, questions);
}

/** Renders the app on Home, and opens the new-report flow with `draft`. */
export async function renderNewReport(
  draft: ReportDraft,
  {
    account,
    camera = createFakeCamera(),
    href = `/new-report/${draft.step}`,
    fileNames = Object.values(draft.photos).flatMap(({ fileName }) => fileName ?? []),
  }: NewReportOptions = {},
): Promise<NewReportServices> {
  const photoFiles = createMemoryPhotoFiles(fileNames);
  photoFiles.readTemporaryFile.mockResolvedValue(USABLE_JPEG);
  setDraft(draft);
  const { services } = await renderApp({ account, services: { camera, photoFiles } });
  await act(async () => router.navigate(href));
  await advanceTimers(0);
  return { ...services, camera, photoFiles };
}

export async function emitCameraEvent(eventName: "ready" | "error"): Promise<void> {
  fireEvent(await screen.findByTestId("camera-preview"), eventName);
}

export async function takePhoto(): Promise<void> {
  await emitCameraEvent("ready");
  await pressButton("Take photo");
  await advanceTimers(0);
}
