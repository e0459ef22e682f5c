import { File, Paths } from "expo-file-system";

import { cachePhotoFiles } from "./photoFiles";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

function createTemporaryFile() {
  const file = new File(Paths.cache, "cropped.jpg");
  file.create({ overwrite: true });
  return file;
}

it("moves a temporary file into the cache directory of the draft", async () => {
  const { uri } = createTemporaryFile();

  const fileName = await cachePhotoFiles.storePhoto(uri);

  expect(cachePhotoFiles.hasPhoto(fileName)).toBe(true);
  expect(cachePhotoFiles.getPhotoUri(fileName)).toContain(Paths.cache.uri);
  expect(new File(uri).exists).toBe(false);
});

it("deletes one photo and keeps the others", async () => {
  const deletedName = await cachePhotoFiles.storePhoto(createTemporaryFile().uri);
  const keptName = await cachePhotoFiles.storePhoto(createTemporaryFile().uri);

  cachePhotoFiles.deletePhoto(deletedName);

  expect([deletedName, keptName].map(cachePhotoFiles.hasPhoto)).toEqual([false, true]);
});

it("deletes all photos", async () => {
  const fileName = await cachePhotoFiles.storePhoto(createTemporaryFile().uri);

  await cachePhotoFiles.deleteAllPhotos();

  expect(cachePhotoFiles.hasPhoto(fileName)).toBe(false);
});

it("deletes a frame that an interrupted capture left behind", async () => {
  const frame = new File(Paths.cache, "Camera", "frame.jpg");
  frame.create({ intermediates: true });

  await cachePhotoFiles.deleteAllPhotos();

  expect(frame.exists).toBe(false);
});

it("ignores the deletion of a photo that the OS has removed", () => {
  expect(() => cachePhotoFiles.deletePhoto("removed.jpg")).not.toThrow();
});
