import { crc32 } from "node:zlib";
import { range } from "es-toolkit";
import sharp from "sharp";
import { describe, expect, it, vi } from "vitest";
import { createLatch, waitUntil } from "../support/concurrency.ts";
import { expectProblem } from "../support/problems.ts";
import {
  createImage,
  createProcessingReport,
  createReport,
  fetchReport,
  listPhotoFiles,
  TEST_JPEG,
  uploadPhoto,
  uploadPhotos,
} from "../support/reports.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";

const server = await startTestServer();
const { photoStore } = server.dependencies;

async function createDraft() {
  const user = await createTestUser(server);
  return { user, reportId: (await createReport(user)).id };
}

async function readFrontMetadata(reportId: string) {
  return sharp((await photoStore.readPhoto(`${reportId}-front.jpg`))!).metadata();
}

/** Its header claims 900 megapixels that its data lacks, so decoding it fails as unreadable. */
async function createPixelBomb() {
  const png = await createImage().png().toBuffer();
  png.writeUInt32BE(30_000, 16);
  png.writeUInt32BE(30_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe("POST /reports/:id/photos", () => {
  it("applies the EXIF orientation and stores no metadata", async () => {
    const { user, reportId } = await createDraft();
    const photo = await createImage({ width: 64, height: 48 })
      .withMetadata({ orientation: 6, exif: { IFD3: { GPSLatitudeRef: "N" } } })
      .jpeg()
      .toBuffer();

    await uploadPhoto(user, reportId, "front", photo).expect(200);

    const { width, height, exif } = await readFrontMetadata(reportId);
    expect({ width, height, exif }).toEqual({ width: 48, height: 64, exif: undefined });
  });

  it("replaces the object on a retake", async () => {
    const { user, reportId } = await createDraft();
    await uploadPhoto(user, reportId, "front").expect(200);
    const retake = await createImage({ width: 100 }).png().toBuffer();

    await uploadPhoto(user, reportId, "front", retake).expect(200);

    expect(await listPhotoFiles(server, reportId)).toHaveLength(1);
    expect(await readFrontMetadata(reportId)).toMatchObject({ width: 100, format: "jpeg" });
  });

  it.each([
    ["an empty file", Buffer.alloc(0)],
    ["a text file", Buffer.from("Hello")],
    ["a truncated JPEG", TEST_JPEG.subarray(0, -12)],
  ])("returns 400 for %s and keeps the slot's photo", async (_name, file) => {
    const { user, reportId } = await createDraft();
    const draft = await uploadPhotos(user, reportId, ["front"]);

    await expectProblem(uploadPhoto(user, reportId, "front", file), 400, "photo_unreadable");

    expect(await fetchReport(user, reportId)).toEqual(draft);
  });

  it("returns 413 with the limit for a file above 10 MB", async () => {
    const { user, reportId } = await createDraft();

    const request = uploadPhoto(user, reportId, "front", Buffer.alloc(10 * 1024 * 1024 + 1));

    expect((await expectProblem(request, 413, "photo_too_large")).detail).toContain("10485760");
  });

  it("refuses a pixel bomb from its header, without decoding it", async () => {
    const { user, reportId } = await createDraft();

    const request = uploadPhoto(user, reportId, "front", await createPixelBomb());

    expect((await expectProblem(request, 413, "photo_too_large")).detail).toContain("30000x30000");
  });

  it("returns 400 for an unknown slot", async () => {
    const { user, reportId } = await createDraft();

    await expectProblem(uploadPhoto(user, reportId, "../side"), 400, "invalid_request");
  });

  it("returns 400 without a file", async () => {
    const { user, reportId } = await createDraft();

    const request = user.api.post(`/reports/${reportId}/photos`).field("slot", "front");

    await expectProblem(request, 400, "invalid_request");
  });

  it("returns 409 while the report is processing", async () => {
    const user = await createTestUser(server);
    const { id } = await createProcessingReport(user);

    await expectProblem(uploadPhoto(user, id, "front"), 409, "report_not_editable");
  });
});

describe("when the photo store is full", () => {
  it("the upload returns 503 and a retry starts processing", async () => {
    const { user, reportId } = await createDraft();
    const draft = await uploadPhotos(user, reportId, ["front", "upper"]);
    vi.spyOn(photoStore, "writePhoto").mockRejectedValueOnce(new Error("ENOSPC"));

    await expectProblem(uploadPhoto(user, reportId, "lower"), 503, "storage_unavailable");

    expect(await fetchReport(user, reportId)).toEqual(draft);
    expect((await uploadPhotos(user, reportId, ["lower"])).status).toBe("processing");
  });
});

describe("when the photo store stalls", () => {
  it("uploads leave database connections for other requests", async () => {
    const drafts = await Promise.all(range(20).map(createDraft));
    const writeLatch = createLatch();
    vi.spyOn(photoStore, "writePhoto").mockImplementation(writeLatch.wait);
    const uploads = Promise.all(
      drafts.map(({ user, reportId }) => uploadPhoto(user, reportId, "front").expect(200)),
    );
    await waitUntil(() => writeLatch.wait.mock.calls.length >= 6);

    await createDraft();
    const stalledWriteCount = writeLatch.wait.mock.calls.length;
    writeLatch.release();
    await uploads;

    expect(stalledWriteCount).toBe(6);
  });
});
