import { advanceTimers } from "@test/advanceTimers";
import { buildAnsweredDraft } from "@test/newReportFactories";
import { emitCameraEvent, renderNewReport, takePhoto } from "@test/newReportRender";
import { pressButton } from "@test/pressButton";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";

import { CAPTURE_TIMEOUT_MS } from "@/hooks/capture/capturePhoto";
import { getDraft } from "@/stores/reportDraftStore";

async function renderCamera() {
  const services = await renderNewReport(buildAnsweredDraft());
  await pressButton("Open camera");
  return services;
}

function createDelayedPicture(delayMs: number) {
  return new Promise((resolve) =>
    setTimeout(resolve, delayMs, { uri: "file:///late.jpg", magnification: 2 }),
  );
}

function queryPreview() {
  return screen.queryByTestId("camera-preview", { includeHiddenElements: true });
}

function getShutter() {
  return screen.getByRole("button", { name: "Take photo" });
}

describe("shutter", () => {
  it("is disabled until the camera is ready", async () => {
    await renderCamera();
    expect(await screen.findByText("Starting the camera")).toBeOnTheScreen();
    expect(getShutter()).toBeDisabled();

    await emitCameraEvent("ready");

    expect(getShutter()).toBeEnabled();
  });

  it("is disabled during a capture, while the camera stays mounted", async () => {
    const { camera } = await renderCamera();
    camera.takePicture.mockReturnValue(new Promise(() => {}));

    await takePhoto();

    expect(screen.getByText("Checking your photo")).toBeOnTheScreen();
    expect(getShutter()).toBeDisabled();
    expect(queryPreview()).not.toBeNull();
  });

  it("takes another photo after a rejected capture", async () => {
    const { camera } = await renderCamera();
    camera.takePicture.mockRejectedValueOnce(new Error("Camera is not running"));
    await takePhoto();
    expect(await screen.findByText("That didn't work. Try again.")).toBeOnTheScreen();

    await takePhoto();

    expect(await screen.findByRole("button", { name: "Use photo" })).toBeOnTheScreen();
  });

  it("is enabled again when a capture times out", async () => {
    const { camera } = await renderCamera();
    camera.takePicture.mockReturnValue(new Promise(() => {}));
    await takePhoto();

    await advanceTimers(CAPTURE_TIMEOUT_MS);
    await emitCameraEvent("ready");

    expect(screen.getByText("That didn't work. Try again.")).toBeOnTheScreen();
    expect(getShutter()).toBeEnabled();
  });

  it("keeps no photo that arrives after the flow was closed", async () => {
    const { camera, photoFiles } = await renderCamera();
    camera.takePicture.mockImplementation(() => createDelayedPicture(5000));
    await takePhoto();

    await pressButton("Save and close");
    await advanceTimers(5000);

    expect(photoFiles.storePhoto).toHaveBeenCalled();
    expect(photoFiles.fileNames.size).toBe(0);
    expect(getDraft().photos.front.fileName).toBeNull();
  });
});

describe("timer", () => {
  async function startCountdown() {
    const services = await renderCamera();
    await userEvent.press(await screen.findByRole("switch", { name: "Timer, 3 seconds" }));
    await takePhoto();
    return services;
  }

  it("takes the photo after 3 seconds, with a haptic cue for each", async () => {
    const { camera, haptics } = await startCountdown();

    for (const remainingSeconds of ["3", "2", "1"]) {
      expect(screen.getByText(remainingSeconds)).toBeOnTheScreen();
      expect(camera.takePicture).not.toHaveBeenCalled();
      await advanceTimers(1000);
    }

    expect(await screen.findByRole("button", { name: "Use photo" })).toBeOnTheScreen();
    expect(jest.mocked(haptics.playCue).mock.calls.flat()).toEqual([
      "countdown",
      "countdown",
      "countdown",
      "capture",
    ]);
  });

  it("takes no photo once it is stopped", async () => {
    const { camera } = await startCountdown();

    await pressButton("Stop the timer");
    await advanceTimers(3000);

    expect(getShutter()).toBeEnabled();
    expect(camera.takePicture).not.toHaveBeenCalled();
  });
});

describe("camera", () => {
  it("waits for the back camera to be ready after a flip", async () => {
    await renderCamera();
    await emitCameraEvent("ready");

    await pressButton("Flip to the back camera");

    expect(await screen.findByTestId("camera-preview")).toHaveProp("facing", "back");
    expect(getShutter()).toBeDisabled();
  });

  it("unmounts the front camera before it mounts the back camera", async () => {
    await renderCamera();
    await emitCameraEvent("ready");

    fireEvent.press(screen.getByRole("button", { name: "Flip to the back camera" }));

    expect(queryPreview()).toBeNull();
  });

  it("has its light on until the photo is taken", async () => {
    await renderCamera();
    await emitCameraEvent("ready");
    await userEvent.press(screen.getByRole("switch", { name: "Light" }));
    expect(queryPreview()).toHaveProp("isLightOn", true);

    await takePhoto();

    expect(queryPreview()).toHaveProp("isLightOn", false);
  });

  it("is unmounted while another screen has the focus", async () => {
    await renderCamera();
    await emitCameraEvent("ready");

    await act(async () => router.push("/urgent-help"));
    expect(queryPreview()).toBeNull();

    await act(async () => router.back());
    expect(queryPreview()).not.toBeNull();
  });

  it("starts again on Try again after it was unavailable", async () => {
    await renderCamera();
    await emitCameraEvent("error");
    expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();

    await pressButton("Try again");

    expect(await screen.findByTestId("camera-preview")).toBeOnTheScreen();
  });
});

it("opens the tips in a sheet", async () => {
  await renderCamera();

  await pressButton("Tips for clear photos");

  expect(screen.getByText("Find good light")).toBeOnTheScreen();
});
