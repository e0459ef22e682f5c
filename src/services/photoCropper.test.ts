import { ImageManipulator } from "expo-image-manipulator";

import { UPLOAD_FORMAT } from "@/helpers/capture/jpegFormats";

import { nativePhotoCropper } from "./photoCropper";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

async function cropFrame() {
  const frame = { width: 3024, height: 4032, release: jest.fn() };
  const square = {
    saveAsync: jest.fn(async () => ({ uri: "file:///square.jpg" })),
    release: jest.fn(),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValueOnce(frame).mockResolvedValueOnce(square),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  const uri = await nativePhotoCropper.cropToSquare(
    { uri: "file:///frame.jpg", magnification: 2 },
    UPLOAD_FORMAT,
  );
  return { uri, frame, square, context };
}

it("saves the previewed square of a 12-megapixel frame as a 1280 px JPEG", async () => {
  const { uri, square, context } = await cropFrame();

  expect(context.crop).toHaveBeenCalledWith({
    originX: 756,
    originY: 1260,
    width: 1512,
    height: 1512,
  });
  expect(context.resize).toHaveBeenLastCalledWith({ width: 1280, height: 1280 });
  expect(square.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
  expect(uri).toBe("file:///square.jpg");
});

it("releases both decoded images", async () => {
  const { frame, square } = await cropFrame();

  expect(frame.release).toHaveBeenCalledTimes(1);
  expect(square.release).toHaveBeenCalledTimes(1);
});
