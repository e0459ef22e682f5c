import { apiMock, buildProblem, getRequestBodies } from "@test/apiMock";
import { buildCompleteDraft } from "@test/newReportFactories";
import { emitCameraEvent, renderNewReport, takePhoto } from "@test/newReportRender";
import { listUploadRequestSlots, mockReportServer, UPLOAD_PATH } from "@test/newReportServer";
import { pressButton } from "@test/pressButton";
import { screen } from "@testing-library/react-native";

const UNUSABLE_UPPER_PHOTO = { slot: "upper", reason: "no_mouth" } as const;

async function retakePhoto() {
  await pressButton("Retake photo");
  await takePhoto();
  await pressButton("Use photo");
}

it("names the unusable photo and its reason, and does not yet offer to go on", async () => {
  mockReportServer({ unusablePhotos: [UNUSABLE_UPPER_PHOTO] });
  await renderNewReport(buildCompleteDraft());

  expect(await screen.findByText("Upper teeth")).toBeOnTheScreen();
  expect(screen.getByText(/No teeth found/)).toBeOnTheScreen();
  expect(screen.getByText("Your free report isn't used up")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Go on/ })).toBeNull();
});

it("opens the camera at the unusable slot with the reason", async () => {
  mockReportServer({ unusablePhotos: [UNUSABLE_UPPER_PHOTO] });
  await renderNewReport(buildCompleteDraft());

  await pressButton("Retake photo");
  await emitCameraEvent("ready");

  expect(screen.getByText("Photo 2 of 3")).toBeOnTheScreen();
  expect(screen.getByText("Move closer this time")).toBeOnTheScreen();
});

it("uploads only the retaken photo", async () => {
  const serverState = mockReportServer({ unusablePhotos: [UNUSABLE_UPPER_PHOTO] });
  await renderNewReport(buildCompleteDraft());
  await screen.findByText("One photo needs another go");
  serverState.unusablePhotos = [];

  await retakePhoto();

  expect(await screen.findByText("Your tooth map")).toBeOnTheScreen();
  expect(listUploadRequestSlots()).toEqual(["front", "upper", "lower", "upper"]);
});

it("goes on without a photo after its second rejection", async () => {
  mockReportServer({ unusablePhotos: [UNUSABLE_UPPER_PHOTO] });
  await renderNewReport(buildCompleteDraft());
  await retakePhoto();

  await pressButton("Go on without the upper photo");

  expect(await screen.findByText("Your tooth map")).toBeOnTheScreen();
  expect(getRequestBodies("post", "/reports").at(-1)).toMatchObject({ skipUnusablePhotos: true });
  expect(listUploadRequestSlots()).toHaveLength(4);
});

it("still asks for a photo that was rejected once after another one is skipped", async () => {
  mockReportServer({
    unusablePhotos: [UNUSABLE_UPPER_PHOTO, { slot: "lower", reason: "blurred" }],
  });
  await renderNewReport(buildCompleteDraft({}, { upper: { rejectionCount: 1 } }));
  await screen.findByText("2 photos need another go");

  await pressButton("Go on without the upper photo");

  expect(screen.getByText("One photo needs another go")).toBeOnTheScreen();
  expect(screen.getByText("Lower teeth")).toBeOnTheScreen();
});

it("asks again for each photo whose file the OS removed", async () => {
  mockReportServer();
  await renderNewReport(buildCompleteDraft(), { fileNames: ["upper.jpg"] });

  expect(await screen.findByRole("button", { name: "Retake 2 photos" })).toBeOnTheScreen();
  expect(screen.queryByText("Upper teeth")).toBeNull();
});

it.each(["photo_unreadable", "photo_too_large"] as const)(
  "completes after the retake of a photo with %s",
  async (code) => {
    apiMock.onPost(UPLOAD_PATH).replyOnce(400, buildProblem(code));
    mockReportServer();
    await renderNewReport(buildCompleteDraft());
    expect(await screen.findByText("Front smile")).toBeOnTheScreen();

    await retakePhoto();

    expect(await screen.findByText("Your tooth map")).toBeOnTheScreen();
  },
);
