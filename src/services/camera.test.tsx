import { render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";

import appJson from "../../app.json";
import { type CameraHandle, type CameraPreviewProps, createCamera } from "./camera";

const { Preview } = createCamera();

function renderPreview(props: Partial<CameraPreviewProps> = {}) {
  render(
    <Preview
      ref={null}
      facing="front"
      isLightOn={false}
      onReady={jest.fn()}
      onError={jest.fn()}
      {...props}
    />,
  );
  return screen.UNSAFE_getByType(CameraView).props;
}

it.each(["front", "back"] as const)("does not mirror the %s camera's photos", (facing) => {
  expect(renderPreview({ facing })).toMatchObject({ facing, mirror: false });
});

it("gives CameraView no children", () => {
  expect(renderPreview().children).toBeUndefined();
});

it.each([
  { facing: "back", enableTorch: true, flash: "off" },
  { facing: "front", enableTorch: false, flash: "screen" },
] as const)(
  "lights the $facing camera with enableTorch $enableTorch and flash $flash",
  (expectedProps) => {
    expect(renderPreview({ facing: expectedProps.facing, isLightOn: true })).toMatchObject(
      expectedProps,
    );
  },
);

it("returns a picture with the magnification at which it lays out the preview", async () => {
  jest
    .spyOn(CameraView.prototype, "takePictureAsync")
    .mockResolvedValue({ uri: "file:///frame.jpg" });
  const ref = createRef<CameraHandle>();

  const { style } = renderPreview({ ref });

  expect(style).toMatchObject({ top: "-50%", left: "-50%", width: "200%", height: "200%" });
  await expect(ref.current.takePicture()).resolves.toEqual({
    uri: "file:///frame.jpg",
    magnification: 2,
  });
});

it("is configured without the microphone permission", () => {
  expect(appJson.expo.plugins).toContainEqual([
    "expo-camera",
    expect.objectContaining({ microphonePermission: false, recordAudioAndroid: false }),
  ]);
});
