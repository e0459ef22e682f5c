import { type ReactElement, useImperativeHandle } from "react";
import { View } from "react-native";

import type {
  CameraHandle,
  CameraPermission,
  CameraPreviewProps,
  CameraService,
} from "@/services/camera";
import type { PhotoFiles } from "@/services/photoFiles";

export type FakeCamera = jest.Mocked<Omit<CameraService, "Preview"> & CameraHandle> &
  Pick<CameraService, "Preview">;

/** The preview has the test id "camera-preview", and takes the events "ready" and "error". */
export function createFakeCamera(permission: CameraPermission = "granted"): FakeCamera {
  const takePicture = jest.fn(async () => ({ uri: "file:///camera/frame.jpg", magnification: 2 }));

  function Preview({ ref, ...previewProps }: CameraPreviewProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePicture }));
    return <View testID="camera-preview" {...previewProps} />;
  }

  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => permission),
    takePicture,
    Preview,
  };
}

export function createMemoryPhotoFiles(
  initialFileNames: string[] = [],
): jest.Mocked<PhotoFiles> & { fileNames: Set<string> } {
  const fileNames = new Set(initialFileNames);
  let storedCount = 0;
  return {
    fileNames,
    readTemporaryFile: jest.fn(),
    deleteTemporaryFile: jest.fn(),
    storePhoto: jest.fn(async (_uri) => {
      const fileName = `photo${++storedCount}.jpg`;
      fileNames.add(fileName);
      return fileName;
    }),
    hasPhoto: jest.fn((fileName) => fileNames.has(fileName)),
    getPhotoUri: jest.fn((fileName) => `file:///draftPhotos/${fileName}`),
    createFilePart: jest.fn(async (fileName) => new Blob([fileName])),
    deletePhoto: jest.fn((fileName) => void fileNames.delete(fileName)),
    deleteAllPhotos: jest.fn(async () => fileNames.clear()),
  };
}
