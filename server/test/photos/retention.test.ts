import { beforeEach, describe, expect, it, vi } from "vitest";
import { DAY_MS, HOUR_MS } from "../../src/time/durations.ts";
import { suspendNextCall } from "../support/concurrency.ts";
import { runMaintenanceJob, runQueuedJobs } from "../support/jobs.ts";
import {
  createReadyReport,
  createReport,
  fetchReport,
  listPhotoFiles,
  uploadPhoto,
  uploadPhotos,
} from "../support/reports.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";

const server = await startTestServer();
const { photoStore } = server.dependencies;

beforeEach(async () => {
  await server.db.deleteFrom("photos").execute();
});

async function createDraftWithPhoto() {
  const user = await createTestUser(server);
  const { id: reportId } = await uploadPhotos(user, (await createReport(user)).id, ["front"]);
  return { user, reportId };
}

async function runPurgeAfter(durationMs: number) {
  server.clock.advanceTime(durationMs);
  await runMaintenanceJob(server);
}

describe("the photo purge", () => {
  it("sets purgeAfter to 30 days after the upload", async () => {
    const { reportId } = await createDraftWithPhoto();

    const photos = server.db
      .selectFrom("photos")
      .select("purgeAfter")
      .where("reportId", "=", reportId);

    expect(await photos.execute()).toEqual([{ purgeAfter: new Date("2027-02-14T12:00:00Z") }]);
  });

  it("keeps a photo for 28 days", async () => {
    const { reportId } = await createDraftWithPhoto();

    await runPurgeAfter(28 * DAY_MS);

    expect(await listPhotoFiles(server, reportId)).toHaveLength(1);
  });

  it("deletes a photo that would pass 30 days if the next run were 12 hours late", async () => {
    const { reportId } = await createDraftWithPhoto();

    await runPurgeAfter(30 * DAY_MS - 36 * HOUR_MS);

    expect(await listPhotoFiles(server, reportId)).toEqual([]);
  });

  it("deletes a ready report's photos and keeps the report", async () => {
    const user = await createTestUser(server);
    const report = await createReadyReport(server, user);

    await runPurgeAfter(29 * DAY_MS);

    expect(await listPhotoFiles(server, report.id)).toEqual([]);
    expect(await fetchReport(user, report.id)).toEqual(report);
  });

  it("continues past a failed deletion and retries it", async () => {
    const { id } = await createReadyReport(server, await createTestUser(server));
    vi.spyOn(photoStore, "deletePhoto").mockRejectedValueOnce(new Error("EIO"));

    await runPurgeAfter(29 * DAY_MS);
    expect(await listPhotoFiles(server, id)).toHaveLength(1);
    await runQueuedJobs(server);

    expect(await listPhotoFiles(server, id)).toEqual([]);
  });

  it("keeps a photo that is retaken while the purge runs", async () => {
    await createDraftWithPhoto();
    server.clock.advanceTime(HOUR_MS);
    const { user, reportId } = await createDraftWithPhoto();
    const firstDeletionLatch = suspendNextCall(photoStore, "deletePhoto");
    const purge = runPurgeAfter(29 * DAY_MS);
    await firstDeletionLatch.waitForCaller();

    await uploadPhotos(user, reportId, ["front"]);
    firstDeletionLatch.release();
    await purge;

    expect(await listPhotoFiles(server, reportId)).toHaveLength(1);
  });
});

describe("an object whose upload failed between the write and the commit", () => {
  async function createUncommittedObject() {
    const user = await createTestUser(server);
    const { id: reportId } = await createReport(user);
    const { writePhoto } = photoStore;
    vi.spyOn(photoStore, "writePhoto").mockImplementationOnce(async (storageKey, jpeg) => {
      await writePhoto(storageKey, jpeg);
      throw new Error("Injected fault");
    });
    await uploadPhoto(user, reportId, "front").expect(503);
    expect(await listPhotoFiles(server, reportId)).toHaveLength(1);
    return { user, reportId };
  }

  it("is deleted by the purge", async () => {
    const { reportId } = await createUncommittedObject();

    await runPurgeAfter(29 * DAY_MS);

    expect(await listPhotoFiles(server, reportId)).toEqual([]);
  });

  it("is deleted with the account", async () => {
    const { user, reportId } = await createUncommittedObject();

    await user.api.delete("/account").expect(204);

    expect(await listPhotoFiles(server, reportId)).toEqual([]);
  });
});
