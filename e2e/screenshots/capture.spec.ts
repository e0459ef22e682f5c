import type { Page } from "@playwright/test";
import sharp, { type Sharp } from "sharp";

import { captureScreen } from "../captureScreen";
import { expect, FAILED_REQUEST_PATTERN, test } from "../fixtures";
import { openStoredDraft } from "../newReportDraft";
import { takePhoto } from "../newReportSteps";
import { disableLongTimers, expectHeading, pressButton } from "../pageActions";

const FRONT_MOUTH_URL = /\/mouths\/front\./;

async function alterFrontMouth(page: Page, applyChange: (image: Sharp) => Sharp) {
  const body = await applyChange(sharp("server/dev/mouths/front.jpg")).toBuffer();
  await page.route(FRONT_MOUTH_URL, (route) => route.fulfill({ contentType: "image/jpeg", body }));
}

test.beforeEach(async ({ page, signIn }) => {
  await openStoredDraft(page, await signIn(), "photos");
});

test("capture: intro and first photo", async ({ page }) => {
  await expectHeading(page, "Now for three photos");
  await captureScreen(page, "capture-intro");

  await pressButton(page, "Open camera");
  await expect(page.getByRole("button", { name: "Take photo" })).toBeEnabled();
  await captureScreen(page, "capture-front");

  await pressButton(page, "Tips for clear photos");
  await captureScreen(page, "capture-tips");
});

test("capture: upper and lower photos", async ({ page }) => {
  await pressButton(page, "Open camera");
  await takePhoto(page);
  await captureScreen(page, "capture-upper");

  await pressButton(page, "Take photo");
  await expect(page.getByRole("button", { name: "Use photo" })).toBeVisible();
  await captureScreen(page, "capture-review");

  await pressButton(page, "Use photo");
  await page.getByRole("switch", { name: "Timer" }).click();
  await captureScreen(page, "capture-lower");

  await disableLongTimers(page, 1000);
  await pressButton(page, "Take photo");
  await captureScreen(page, "capture-countdown");
});

test("capture: rejected photos", async ({ page }) => {
  await pressButton(page, "Open camera");
  await alterFrontMouth(page, (image) => image.linear(0.25, 0));
  await pressButton(page, "Take photo");
  await expectHeading(page, "That's a bit dark");
  await captureScreen(page, "capture-too-dark");

  await pressButton(page, "Retake");
  await captureScreen(page, "capture-retake");

  await alterFrontMouth(page, (image) => image.blur(18));
  await pressButton(page, "Take photo");
  await expectHeading(page, "That's a bit blurry");
  await captureScreen(page, "capture-blurred-twice");
});

test("capture: failed and checking", async ({ page, expectedConsoleErrors }) => {
  await pressButton(page, "Open camera");
  await expect(page.getByRole("button", { name: "Take photo" })).toBeEnabled();
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await page.route(FRONT_MOUTH_URL, (route) => route.abort(), { times: 1 });
  await pressButton(page, "Take photo");
  await expect(page.getByText("That didn't work")).toBeVisible();
  await captureScreen(page, "capture-failed");

  await page.route(FRONT_MOUTH_URL, () => {});
  await disableLongTimers(page, 1000);
  await pressButton(page, "Take photo");
  await captureScreen(page, "capture-checking");
});

test("capture: camera unavailable", async ({ page, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await page.route(FRONT_MOUTH_URL, (route) => route.abort());
  await pressButton(page, "Open camera");
  await expectHeading(page, "The camera didn't start");
  await captureScreen(page, "capture-unavailable");
});
