import { buildBookingRequest } from "@test/factories";

import { captureScreen } from "../captureScreen";
import { environment } from "../environment";
import { expect, FAILED_REQUEST_PATTERN, setOffline, test } from "../fixtures";
import { MINOR_PROFILE } from "../newReportSteps";
import { composeReport, REPORT_SAMPLES, stubReports } from "../sampleReports";

const { typical, earlier, withinWeek, urgent } = REPORT_SAMPLES;

test("home: first visit and draft", async ({ page, signIn }) => {
  await signIn();
  await page.goto("/");
  await expect(page.getByText("How it works")).toBeVisible();
  await captureScreen(page, "home-first-visit");

  await page.getByRole("button", { name: "Start report" }).click();
  await page.getByRole("checkbox", { name: "None of these" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("radio", { name: "Mild" }).click();
  await page.goto("/");
  await expect(page.getByText("2 of 12 questions answered")).toBeVisible();
  await captureScreen(page, "home-draft");
  await page.getByRole("button", { name: "Discard" }).click();
  await captureScreen(page, "home-discard-draft");
});

test("home: first visit under 18", async ({ page, signIn }) => {
  await signIn({ profile: { ...MINOR_PROFILE, displayName: "Robin Shah" } });
  await page.goto("/");
  await expect(page.getByText("How it works")).toBeVisible();
  await captureScreen(page, "home-under-18");
});

test("home: latest report, online and offline", async ({ page, signIn, expectedConsoleErrors }) => {
  await signIn();
  await stubReports(page, [composeReport(typical, 1), composeReport(earlier, 3)]);
  await page.route(`${environment.apiUrl}/bookings`, (route) =>
    route.fulfill({ json: [buildBookingRequest()] }),
  );
  await page.goto("/");
  await expect(page.getByText("+6 points")).toBeVisible();
  await captureScreen(page, "home");

  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await setOffline(page, true);
  await expect(page.getByRole("button", { name: "Start report" })).toBeDisabled();
  await captureScreen(page, "home-offline");
});

test("home: allowance used", async ({ page, signIn }) => {
  const { account } = await signIn();
  const allowance = { ...account.allowance, remainingCount: 0 };
  await page.route(`${environment.apiUrl}/account`, (route) =>
    route.fulfill({ json: { ...account, allowance } }),
  );
  await stubReports(page, [composeReport(withinWeek), composeReport(withinWeek, 1)]);
  await page.goto("/");
  await expect(page.getByText("About the same")).toBeVisible();
  await captureScreen(page, "home-allowance-used");
  await page.getByRole("button", { name: "Start report" }).click();
  await captureScreen(page, "home-blocked");
});

test("home: consent withdrawn", async ({ page, signIn }) => {
  await signIn({ profile: { hasHealthDataConsent: false } });
  await stubReports(page, [composeReport(urgent, 1)]);
  await page.goto("/");
  await page.getByRole("button", { name: "Start report" }).click();
  await captureScreen(page, "home-consent-needed");
});
