import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

/** The draft's photos, addressed by file name, and the temporary files that precede them. */
export interface PhotoFiles {
  readTemporaryFile: (uri: string) => Promise<Uint8Array>;
  deleteTemporaryFile: (uri: string) => void;
  /** Moves a temporary JPEG into the draft's directory, and returns its file name. */
  storePhoto: (uri: string) => Promise<string>;
  hasPhoto: (fileName: string) => boolean;
  getPhotoUri: (fileName: string) => string;
  /** Returns the value that FormData sends as the photo's file. */
  createFilePart: (fileName: string) => Promise<Blob>;
  deletePhoto: (fileName: string) => void;
  deleteAllPhotos: () => Promise<void>;
}

/** Where expo-camera and expo-image-manipulator leave files if the app is killed in a capture. */
const TEMPORARY_DIRECTORY_NAMES = ["Camera", "ImageManipulator"];

// The cache directory is excluded from iCloud backups. The OS may empty it when storage is low.
function getPhotoDirectory(): Directory {
  return new Directory(Paths.cache, "draftPhotos");
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const cachePhotoFiles: PhotoFiles = {
  readTemporaryFile: (uri) => new File(uri).bytes(),
  deleteTemporaryFile: (uri) => deleteIfPresent(new File(uri)),
  async storePhoto(uri) {
    const fileName = `${randomUUID()}.jpg`;
    getPhotoDirectory().create({ idempotent: true });
    await new File(uri).move(getPhotoFile(fileName));
    return fileName;
  },
  hasPhoto: (fileName) => getPhotoFile(fileName).exists,
  getPhotoUri: (fileName) => getPhotoFile(fileName).uri,
  async createFilePart(fileName) {
    // Android fails the request when a part lacks `name` or `type`.
    const filePart = { uri: getPhotoFile(fileName).uri, name: fileName, type: "image/jpeg" };
    // React Native's FormData takes this object where the DOM types require a Blob.
    return filePart as unknown as Blob;
  },
  deletePhoto: (fileName) => deleteIfPresent(getPhotoFile(fileName)),
  async deleteAllPhotos() {
    deleteIfPresent(getPhotoDirectory());
    for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
  },
};
