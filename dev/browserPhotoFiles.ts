import { randomUUID } from "expo-crypto";

import type { PhotoFiles } from "@/services/photoFiles";

const STORAGE_KEY_PREFIX = "dev.photo.";

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function getPhotoUri(fileName: string): string {
  return localStorage.getItem(STORAGE_KEY_PREFIX + fileName) ?? "";
}

/** Keeps photos in localStorage as data URLs, so that a draft survives a reload. */
export const browserPhotoFiles: PhotoFiles = {
  readTemporaryFile: async (uri) => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
  async storePhoto(uri) {
    const fileName = `${randomUUID()}.jpg`;
    localStorage.setItem(STORAGE_KEY_PREFIX + fileName, await readAsDataUrl(await fetchBlob(uri)));
    return fileName;
  },
  hasPhoto: (fileName) => getPhotoUri(fileName) !== "",
  getPhotoUri,
  createFilePart: (fileName) => fetchBlob(getPhotoUri(fileName)),
  deletePhoto: (fileName) => localStorage.removeItem(STORAGE_KEY_PREFIX + fileName),
  async deleteAllPhotos() {
    const photoKeys = Object.keys(localStorage).filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
    photoKeys.forEach((key) => localStorage.removeItem(key));
  },
};
