import { createFakeCamera } from "@test/captureFakes";
import { setAppState, setOnline } from "@test/network";
import { buildAnsweredDraft } from "@test/newReportFactories";
import { mockQuestions, renderNewReport } from "@test/newReportRender";
import { pressButton } from "@test/pressButton";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

async function renderDenied() {
  const services = await renderNewReport(buildAnsweredDraft(), {
    camera: createFakeCamera("denied"),
  });
  await pressButton("Open camera");
  await screen.findByText("Toothnote needs your camera");
  return services;
}

it("shows the tips and the privacy promise before it requests the permission", async () => {
  const { camera } = await renderNewReport(buildAnsweredDraft(), {
    camera: createFakeCamera("undetermined"),
  });

  expect(screen.getByText("Find good light")).toBeOnTheScreen();
  expect(screen.getByText(/deleted within 30 days/)).toBeOnTheScreen();
  expect(camera.requestPermission).not.toHaveBeenCalled();
});

it("mounts the camera once the permission is granted, also offline", async () => {
  setOnline(false);
  const { camera } = await renderNewReport(buildAnsweredDraft(), {
    camera: createFakeCamera("undetermined"),
  });
  camera.requestPermission.mockResolvedValue("granted");

  await pressButton("Open camera");

  expect(await screen.findByTestId("camera-preview")).toBeOnTheScreen();
});

it("returns to the last question on Back", async () => {
  mockQuestions();
  await renderNewReport(buildAnsweredDraft());

  await pressButton("Back");

  expect(await screen.findByText("Anything else?")).toBeOnTheScreen();
});

describe("when the permission is denied", () => {
  it("explains the need and does not mount the camera", async () => {
    await renderDenied();

    expect(screen.getByText(/can't make your report without three photos/)).toBeOnTheScreen();
    expect(screen.queryByTestId("camera-preview")).toBeNull();
  });

  it("opens the app's page in Settings", async () => {
    await renderDenied();

    await pressButton("Open Settings");

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it("says where to go when Settings fails to open", async () => {
    jest.mocked(Linking.openSettings).mockRejectedValueOnce(new Error("No activity found"));
    await renderDenied();

    await pressButton("Open Settings");

    expect(await screen.findByText(/find Toothnote and allow the camera/)).toBeOnTheScreen();
  });

  it("requests it again on Try again", async () => {
    const { camera } = await renderDenied();
    camera.requestPermission.mockResolvedValue("granted");

    await pressButton("Try again");

    expect(await screen.findByTestId("camera-preview")).toBeOnTheScreen();
  });

  it("reads it again when the app returns to the foreground", async () => {
    const { camera } = await renderDenied();
    setAppState("background");
    camera.getPermission.mockResolvedValue("granted");

    setAppState("active");

    expect(await screen.findByTestId("camera-preview")).toBeOnTheScreen();
  });
});
