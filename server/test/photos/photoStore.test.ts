import { randomBytes, randomUUID } from "node:crypto";
import { mkdir, mkdtemp, readdir, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { S3 } from "@aws-sdk/client-s3";
import { afterAll, describe, expect, it } from "vitest";
import { createDiskPhotoStore } from "../../src/features/photos/diskPhotoStore.ts";
import type { PhotoStore } from "../../src/features/photos/photoStore.ts";
import { createS3PhotoStore } from "../../src/features/photos/s3PhotoStore.ts";

// .ci/with-s3 starts an S3 server and sets these variables.
const { S3_TEST_ENDPOINT, S3_TEST_ACCESS_KEY_ID, S3_TEST_SECRET_ACCESS_KEY } = process.env;

async function createTestS3Store(endpoint: string) {
  const credentials = {
    accessKeyId: S3_TEST_ACCESS_KEY_ID!,
    secretAccessKey: S3_TEST_SECRET_ACCESS_KEY!,
  };
  const connection = { endpoint, region: "us-east-1", credentials };
  const bucket = `photos-${randomUUID()}`;
  await new S3({ ...connection, forcePathStyle: true }).createBucket({ Bucket: bucket });
  return createS3PhotoStore({ ...connection, bucket });
}

const parentDirectory = await mkdtemp(join(tmpdir(), "toothnote-test-"));
const photoDirectory = join(parentDirectory, "photos");
afterAll(() => rm(parentDirectory, { recursive: true }));

const diskStore = await createDiskPhotoStore(photoDirectory);
const storesByName: Record<string, PhotoStore> = { disk: diskStore };
if (S3_TEST_ENDPOINT) storesByName.S3 = await createTestS3Store(S3_TEST_ENDPOINT);

describe.each(Object.entries(storesByName))("the %s photo store", (_name, store) => {
  it("reads the bytes that were written", async () => {
    const storageKey = randomUUID();
    const bytes = randomBytes(500_000);

    await store.writePhoto(storageKey, bytes);

    expect((await store.readPhoto(storageKey))?.equals(bytes)).toBe(true);
  });

  it("replaces an existing object", async () => {
    const storageKey = randomUUID();
    await store.writePhoto(storageKey, Buffer.from("the first version"));

    await store.writePhoto(storageKey, Buffer.from("second"));

    expect(String(await store.readPhoto(storageKey))).toBe("second");
  });

  it("reads null for an unknown key", async () => {
    expect(await store.readPhoto(randomUUID())).toBeNull();
  });

  it("deletes only the given object", async () => {
    const [deletedKey, otherKey] = [randomUUID(), randomUUID()];
    await store.writePhoto(deletedKey, Buffer.from("deleted"));
    await store.writePhoto(otherKey, Buffer.from("other"));

    await store.deletePhoto(deletedKey);

    expect(await store.readPhoto(deletedKey)).toBeNull();
    expect(String(await store.readPhoto(otherKey))).toBe("other");
  });

  it("deletes an unknown key without an error", async () => {
    await expect(store.deletePhoto(randomUUID())).resolves.toBeUndefined();
  });
});

describe("the disk photo store's files", () => {
  it("are accessible only to the server's user", async () => {
    await diskStore.writePhoto("private", Buffer.from("photo"));

    expect((await stat(photoDirectory)).mode & 0o777).toBe(0o700);
    expect((await stat(join(photoDirectory, "private"))).mode & 0o777).toBe(0o600);
  });

  it("include no partial file after a failed write", async () => {
    await mkdir(join(photoDirectory, "occupied"));

    await expect(diskStore.writePhoto("occupied", Buffer.from("photo"))).rejects.toThrow();

    expect(await readdir(photoDirectory)).not.toContain("occupied.partial");
  });

  it("include no partial file of a crashed write after deletePhoto", async () => {
    await writeFile(join(photoDirectory, "crashed.partial"), "pho");

    await diskStore.deletePhoto("crashed");

    expect(await readdir(photoDirectory)).not.toContain("crashed.partial");
  });
});
