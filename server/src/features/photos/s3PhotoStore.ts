import assert from "node:assert/strict";
import { NoSuchKey, S3 } from "@aws-sdk/client-s3";
import { SECOND_MS } from "../../time/durations.ts";
import type { PhotoStore } from "./photoStore.ts";

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export function createS3PhotoStore({ bucket, ...connection }: S3Options): PhotoStore {
  const s3 = new S3({
    ...connection,
    forcePathStyle: true,
    requestHandler: { requestTimeout: REQUEST_TIMEOUT_MS, throwOnRequestTimeout: true },
  });

  return {
    async writePhoto(storageKey, jpeg) {
      await s3.putObject({
        Bucket: bucket,
        Key: storageKey,
        Body: jpeg,
        ContentType: "image/jpeg",
      });
    },
    async readPhoto(storageKey) {
      try {
        const { Body } = await s3.getObject({ Bucket: bucket, Key: storageKey });
        assert(Body, `GetObject returned no body from bucket "${bucket}"`);
        return Buffer.from(await Body.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async deletePhoto(storageKey) {
      await s3.deleteObject({ Bucket: bucket, Key: storageKey });
    },
  };
}
