import { apiMock } from "@test/apiMock";
import { buildAnsweredDraft } from "@test/newReportFactories";
import { renderNewReport, takePhoto } from "@test/newReportRender";
import { pressButton } from "@test/pressButton";
import { BLURRED_JPEG, DARK_JPEG, USABLE_JPEG } from "@test/sampleJpegs";
import { screen } from "@testing-library/react-native";

import { isSkipAgreed } from "@/helpers/capture/draftPhotos";
import { getDraft } from "@/stores/reportDraftStore";

async function renderReview(sampleJpeg: Uint8Array) {
  const services = await renderNewReport(buildAnsweredDraft());
  services.photoFiles.readTemporaryFile.mockResolvedValue(sampleJpeg);
  await pressButton("Open camera");
  await takePhoto();
  await screen.findByLabelText("Your photo: Front smile");
  return services;
}

it("guides through the three slots, and sends nothing before Processing", async () => {
  await renderReview(USABLE_JPEG);
  for (const instruction of [/line your top teeth up/, /line your bottom teeth up/]) {
    await pressButton("Use photo");
    expect(screen.getByText(instruction)).toBeOnTheScreen();
    await takePhoto();
  }
  expect(apiMock.history.post).toEqual([]);

  await pressButton("Use photo");

  expect(screen).toHavePathname("/new-report/processing");
});

it("deletes the photo on Retake", async () => {
  const { photoFiles } = await renderReview(USABLE_JPEG);

  await pressButton("Retake");

  expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
  expect(photoFiles.fileNames.size).toBe(0);
});

it("returns to the previous photo's review on Back", async () => {
  await renderReview(USABLE_JPEG);
  await pressButton("Use photo");

  await pressButton("Back");

  expect(screen.getByLabelText("Your photo: Front smile")).toBeOnTheScreen();
});

it.each([
  { title: "That's a bit dark", sampleJpeg: DARK_JPEG },
  { title: "That's a bit blurry", sampleJpeg: BLURRED_JPEG },
])('offers only Retake under "$title"', async ({ title, sampleJpeg }) => {
  await renderReview(sampleJpeg);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retake" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Use/ })).toBeNull();
});

it("lets the user go on after a slot's second rejection", async () => {
  await renderReview(DARK_JPEG);
  await pressButton("Retake");
  await takePhoto();

  await pressButton("Use it anyway");

  expect(screen.getByText("Upper teeth")).toBeOnTheScreen();
  expect(isSkipAgreed(getDraft().photos.front)).toBe(true);
});

it("clears the issue when the retake is usable", async () => {
  const { photoFiles } = await renderReview(DARK_JPEG);
  await pressButton("Retake");
  expect(screen.getByText("Try more light this time")).toBeOnTheScreen();

  photoFiles.readTemporaryFile.mockResolvedValue(USABLE_JPEG);
  await takePhoto();

  expect(await screen.findByText("Bright and sharp")).toBeOnTheScreen();
});
