import { USABLE_JPEG } from "@test/sampleJpegs";
import { createTestServices } from "@test/testServices";

import { MAX_UPLOAD_BYTES } from "@/helpers/capture/jpegFormats";

import { CAPTURE_TIMEOUT_MS, capturePhoto } from "./capturePhoto";

const FRAME = { uri: "file:///camera/frame.jpg", magnification: 2 };
const CAMERA = { takePicture: async () => FRAME };

function createServices() {
  const services = jest.mocked(createTestServices());
  services.photoFiles.readTemporaryFile.mockResolvedValue(USABLE_JPEG);
  return services;
}

it("stores the crop of at most 1280 px, and deletes the frame and the sample", async () => {
  const services = createServices();

  await capturePhoto(services, CAMERA);

  expect(services.photoFiles.storePhoto.mock.calls).toEqual([["file:///cropped/1280.jpg"]]);
  expect(services.photoFiles.deleteTemporaryFile).toHaveBeenCalledWith(FRAME.uri);
  expect(services.photoFiles.deleteTemporaryFile).toHaveBeenCalledWith("file:///cropped/128.jpg");
});

it("stores a smaller crop when the first exceeds MAX_UPLOAD_BYTES", async () => {
  const services = createServices();
  services.photoFiles.readTemporaryFile.mockResolvedValueOnce(new Uint8Array(MAX_UPLOAD_BYTES + 1));

  await capturePhoto(services, CAMERA);

  expect(services.photoFiles.storePhoto.mock.calls).toEqual([["file:///cropped/960.jpg"]]);
  expect(services.photoFiles.deleteTemporaryFile).toHaveBeenCalledWith("file:///cropped/1280.jpg");
});

it("deletes the frame when the crop fails", async () => {
  const services = createServices();
  services.photoCropper.cropToSquare.mockRejectedValue(new Error("Out of memory"));

  await expect(capturePhoto(services, CAMERA)).rejects.toThrow("Out of memory");

  expect(services.photoFiles.deleteTemporaryFile).toHaveBeenCalledWith(FRAME.uri);
});

it("deletes a frame that arrives after the timeout", async () => {
  jest.useFakeTimers();
  const services = createServices();
  const slowCamera = {
    takePicture: () => new Promise((resolve) => setTimeout(resolve, CAPTURE_TIMEOUT_MS + 1, FRAME)),
  };

  await Promise.all([
    expect(capturePhoto(services, slowCamera)).rejects.toThrow("Timed out"),
    jest.runAllTimersAsync(),
  ]);

  expect(services.photoFiles.deleteTemporaryFile).toHaveBeenCalledWith(FRAME.uri);
});
