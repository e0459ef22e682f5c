import { expect, type Page } from "@playwright/test";
import dayjs from "dayjs";

import { listQuestions } from "@/api/generated";

import type { TestUser } from "./fixtures";
import { expectHeading, pressButton } from "./pageActions";

export const MINOR_PROFILE = { dateOfBirth: dayjs().subtract(16, "year").format("YYYY-MM-DD") };

export async function openQuestionnaire(page: Page): Promise<void> {
  await page.goto("/");
  await pressButton(page, "Start report");
}

/** Starts a report from Home, and gives each question its first answer that is not urgent. */
export async function answerQuestions(page: Page, { client }: TestUser): Promise<void> {
  await openQuestionnaire(page);
  const { data: questions } = await listQuestions({ client });
  for (const { title, kind, options } of questions) {
    await expectHeading(page, title);
    const optionIndex = options.findIndex((option) => !option.isUrgent);
    await page
      .getByRole(kind === "single" ? "radio" : "checkbox")
      .nth(optionIndex)
      .click();
    await pressButton(page, /^(Continue|Continue to photos|Make my report)$/);
  }
}

/** In a browser, expo-camera calls onCameraReady before its video element has a frame. */
async function waitForCameraFrame(page: Page): Promise<void> {
  await expect(page.getByRole("button", { name: "Take photo", exact: true })).toBeEnabled();
  await page.waitForFunction(() =>
    [...document.querySelectorAll("video")].every(
      (video) => video.readyState === video.HAVE_ENOUGH_DATA,
    ),
  );
}

export async function takePhoto(page: Page): Promise<void> {
  await waitForCameraFrame(page);
  await pressButton(page, "Take photo");
  await pressButton(page, "Use photo");
}

export async function takeAllPhotos(page: Page): Promise<void> {
  await pressButton(page, "Open camera");
  for (const slotName of ["Front smile", "Upper teeth", "Lower teeth"]) {
    await expectHeading(page, slotName);
    await takePhoto(page);
  }
}
