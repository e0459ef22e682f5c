import { readdir } from "node:fs/promises";
import sharp from "sharp";
import { vi } from "vitest";
import { buildAnswers } from "../../dev/buildAnswers.ts";
import { PHOTO_SLOTS, type PhotoSlot } from "../../src/features/analysis/photoAnalysis.ts";
import type { Report, ReportInput } from "../../src/features/reports/schemas.ts";
import { waitUntil } from "./concurrency.ts";
import { runQueuedJobs } from "./jobs.ts";
import type { TestServer } from "./testServer.ts";
import type { TestUser } from "./users.ts";

export function createImage({ width = 64, height = 48, background = "pink" } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export const TEST_JPEG = await createImage().jpeg().toBuffer();

export async function createQuestionnaire({ api, isMinor }: TestUser): Promise<string> {
  const answers = buildAnswers([], { isMinor });
  const { body } = await api.post("/questionnaires").send({ answers }).expect(201);
  return body.id;
}

/** An adult's report is a draft; a minor's is processing. */
export async function createReport(user: TestUser): Promise<Report> {
  const questionnaireId = await createQuestionnaire(user);
  const mode = user.isMinor ? "answersOnly" : "photo";
  const { body } = await startReport(user, { questionnaireId, mode }).expect(200);
  return body;
}

export async function createProcessingReport(user: TestUser) {
  const report = await createReport(user);
  return user.isMinor ? report : uploadPhotos(user, report.id);
}

export async function createReadyReport(server: TestServer, user: TestUser) {
  const { id } = await createProcessingReport(user);
  await runQueuedJobs(server);
  return fetchReport(user, id);
}

/** Creates a report whose generation has rejected the photos in `slots` as too dark. */
export async function createRejectedReport(server: TestServer, user: TestUser, slots: PhotoSlot[]) {
  vi.spyOn(server.dependencies.reportGenerator, "generateReport").mockResolvedValueOnce({
    status: "failed",
    failure: {
      code: "photos_unusable",
      slots: slots.map((slot) => ({ slot, reason: "too_dark" })),
    },
  });
  const { id } = await createProcessingReport(user);
  await runQueuedJobs(server);
  return fetchReport(user, id);
}

export function startReport(
  user: TestUser,
  { questionnaireId, mode, skipUnusablePhotos }: ReportInput,
) {
  return user.api.post("/reports").send({ questionnaireId, mode, skipUnusablePhotos });
}

export function uploadPhoto(user: TestUser, reportId: string, slot: string, photo = TEST_JPEG) {
  return user.api
    .post(`/reports/${reportId}/photos`)
    .field("slot", slot)
    .attach("photo", photo, "photo.jpg");
}

export async function uploadPhotos(
  user: TestUser,
  reportId: string,
  slots: readonly PhotoSlot[] = PHOTO_SLOTS,
) {
  await Promise.all(slots.map((slot) => uploadPhoto(user, reportId, slot).expect(200)));
  return fetchReport(user, reportId);
}

export async function fetchReport(user: TestUser, reportId: string): Promise<Report> {
  const { body } = await user.api.get(`/reports/${reportId}`).expect(200);
  return body;
}

/** Polls, as the app does, until the report is no longer processing. */
export function waitForReport(user: TestUser, reportId: string) {
  return waitUntil(async () => {
    const report = await fetchReport(user, reportId);
    return report.status !== "processing" && report;
  });
}

export async function listPhotoFiles({ photoDirectory }: TestServer, reportId: string) {
  const fileNames = await readdir(photoDirectory);
  return fileNames.filter((fileName) => fileName.startsWith(reportId));
}
