import { updateProfile } from "@/api/generated";

import { captureScreen } from "../captureScreen";
import { environment } from "../environment";
import { expect, FAILED_REQUEST_PATTERN, setOffline, test } from "../fixtures";
import { openStoredDraft } from "../newReportDraft";
import { MINOR_PROFILE, openQuestionnaire } from "../newReportSteps";
import { expectHeading, pressButton } from "../pageActions";

const QUESTIONS_URL = `${environment.apiUrl}/questions`;

test("questionnaire: questions", async ({ page, signIn }) => {
  await signIn();
  await openQuestionnaire(page);
  await expectHeading(page, "Question 1 of 12");
  await captureScreen(page, "questionnaire-unanswered");

  await page.getByRole("checkbox", { name: "Swelling" }).click();
  await captureScreen(page, "questionnaire-urgent");

  await pressButton(page, "Continue");
  await page.getByRole("radio", { name: "Mild" }).click();
  await captureScreen(page, "questionnaire-single-choice");
});

test("questionnaire: loading", async ({ page, signIn }) => {
  await signIn();
  await page.route(QUESTIONS_URL, () => {});
  await openQuestionnaire(page);
  await expectHeading(page, "New report");
  await captureScreen(page, "questionnaire-loading");
});

test("questionnaire: error and offline", async ({ page, signIn, expectedConsoleErrors }) => {
  await signIn();
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await page.route(QUESTIONS_URL, (route) => route.fulfill({ status: 500 }));
  await openQuestionnaire(page);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "questionnaire-error");

  await setOffline(page, true);
  await expectHeading(page, "No connection");
  await captureScreen(page, "questionnaire-offline");
});

test("questionnaire: age changed", async ({ page, signIn }) => {
  const user = await signIn();
  await openStoredDraft(page, user, "photos");
  await expectHeading(page, "Now for three photos");
  await updateProfile({
    client: user.client,
    body: {
      ...MINOR_PROFILE,
      displayName: "Sam Taylor",
      email: "sam@example.com",
      hasHealthDataConsent: true,
    },
  });
  await page.clock.setFixedTime(Date.now() + 60_000);
  await page.reload();
  await expectHeading(page, "No photos needed");
  await captureScreen(page, "questionnaire-age-changed");
});
