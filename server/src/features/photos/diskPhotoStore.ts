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
      const partialPath = getPartialPath(storageKey);
      try {
        await writeFile(partialPath, jpeg, { mode: 0o600, flush: true });
        await rename(partialPath, getPath(storageKey));
      } catch (error) {
        await rm(partialPath, { force: true });
        throw error;
      }
    },
    readPhoto(storageKey) {
      return readFile(getPath(storageKey)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return null;
        throw error;
      });
    },
    async deletePhoto(storageKey) {
      await rm(getPartialPath(storageKey), { force: true });
      await rm(getPath(storageKey), { force: true });
    },
  };
}
