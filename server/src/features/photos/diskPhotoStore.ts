import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { PhotoStore } from "./photoStore.ts";

export async function createDiskPhotoStore(directory: string): Promise<PhotoStore> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  const getPath = (storageKey: string): string => join(directory, storageKey);
  // Derived from storageKey, so that deletePhoto also removes the file of an interrupted write.
  const getPartialPath = (storageKey: string): string => `${getPath(storageKey)}.partial`;

  return {
    async writePhoto(storageKey, jpeg) {
      await writeFile(getPartialPath(storageKey), jpeg, { mode: 0o600, flush: true });
      await rename(getPartialPath(storageKey), getPath(storageKey));
    },
    readPhoto(storageKey) {
      return readFile(getPath(storageKey));
    },
    async deletePhoto(storageKey) {
      await rm(getPartialPath(storageKey), { force: true });
      await rm(getPath(storageKey), { force: true });
    },
  };
}
