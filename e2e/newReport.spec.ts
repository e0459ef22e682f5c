import dayjs from "dayjs";

import { getAccount, listReports } from "@/api/generated";

import { environment } from "./environment";
import { expect, FAILED_REQUEST_PATTERN, test } from "./fixtures";
import { openStoredDraft } from "./newReportDraft";
import {
  answerQuestions,
  MINOR_PROFILE,
  openQuestionnaire,
  takeAllPhotos,
  takePhoto,
} from "./newReportSteps";
import { expectHeading, pressButton } from "./pageActions";

test("a new adult's answers and three photos give a ready report and use the allowance", async ({
  page,
  signIn,
}) => {
  await answerQuestions(page, await signIn());
  await takeAllPhotos(page);

  await expect(page.getByLabel(/78 out of 100/).filter({ visible: true })).toBeVisible();
  await expectHeading(page, "Your tooth map");
  await expect(page.getByText(/Your photos show a mark worth showing a dentist/)).toBeVisible();
  await expect(page.getByText("Would a scale and polish help my gums?")).toBeVisible();

  await pressButton(page, "Back");
  await expect(page.getByText("0 reports left this month")).toBeVisible();
  await expect(page.getByRole("button", { name: "Continue report" })).toBeHidden();
});

test("a second report in the same month is blocked with the reset date", async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  await openStoredDraft(page, user, "processing");
  await expectHeading(page, "Your tooth map");

  await openQuestionnaire(page);

  const resetMonth = dayjs(user.account.allowance.resetDate).format("MMMM");
  await expect(page.getByRole("dialog")).toContainText(`1 ${resetMonth}`);
  await expect(page).toHaveURL("/");
});

test("a 16-year-old gets an answersOnly report and never sees the camera", async ({
  page,
  signIn,
}) => {
  const user = await signIn({ profile: MINOR_PROFILE });
  const urls: string[] = [];
  page.on("framenavigated", (frame) => urls.push(frame.url()));
  page.on("request", (request) => urls.push(request.url()));

  await answerQuestions(page, user);

  await expectHeading(page, "Your tooth map");
  expect(urls.filter((url) => url.endsWith("/photos"))).toEqual([]);
  expect((await listReports({ client: user.client })).data).toMatchObject([
    { mode: "answersOnly" },
  ]);
});

test("Retry completes a report once the server is reachable, and uses the allowance once", async ({
  page,
  signIn,
  expectedConsoleErrors,
}) => {
  const user = await signIn();
  await openStoredDraft(page, user, "photos");
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await page.route(`${environment.apiUrl}/{questionnaires,reports}`, (route) =>
    route.abort("connectionrefused"),
  );
  await takeAllPhotos(page);
  await expect(page.getByText("Your free report isn't used up")).toBeVisible();
  expect((await getAccount({ client: user.client })).data.allowance.remainingCount).toBe(1);

  await page.unrouteAll();
  await pressButton(page, "Retry");

  await expectHeading(page, "Your tooth map");
  expect((await listReports({ client: user.client })).data).toHaveLength(1);
  expect((await getAccount({ client: user.client })).data.allowance.remainingCount).toBe(0);
});

test("Retry uploads nothing again when the connection dropped during polling", async ({
  page,
  signIn,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await page.route(`${environment.apiUrl}/reports/*`, (route) => route.abort());
  let uploadCount = 0;
  page.on("requestfinished", (request) => {
    if (request.method() === "POST" && request.url().endsWith("/photos")) uploadCount++;
  });
  await openStoredDraft(page, await signIn(), "processing");
  await expectHeading(page, "We couldn't reach Toothnote");

  await page.unrouteAll();
  await pressButton(page, "Retry");

  await expectHeading(page, "Your tooth map");
  expect(uploadCount).toBe(3);
});

test("a restarted app resumes its draft at the next photo", async ({ page, signIn }) => {
  await openStoredDraft(page, await signIn(), "photos");
  await pressButton(page, "Open camera");
  await takePhoto(page);
  await expectHeading(page, "Upper teeth");

  await page.goto("/");
  await pressButton(page, "Continue report");

  await expectHeading(page, "Upper teeth");
  await takePhoto(page);
  await takePhoto(page);
  await expectHeading(page, "Your tooth map");
});
