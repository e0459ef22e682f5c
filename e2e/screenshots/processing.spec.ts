import type { Page } from "@playwright/test";
import { buildUnfinishedReport } from "@test/factories";

import type { ProblemCode, UnfinishedReport } from "@/api/generated";

import { captureScreen } from "../captureScreen";
import { environment } from "../environment";
import { expect, FAILED_REQUEST_PATTERN, setOffline, test } from "../fixtures";
import { openStoredDraft } from "../newReportDraft";
import { MINOR_PROFILE, takePhoto } from "../newReportSteps";
import { expectHeading, pressButton } from "../pageActions";

const PROBLEM_HEADINGS: [ProblemCode, string][] = [
  ["internal_error", "We couldn't make your report"],
  ["rate_limited", "Too many tries just now"],
  ["daily_limit_reached", "That's the limit for today"],
  ["consent_required", "We need your permission"],
  ["invalid_answers", "Our questions have changed"],
  ["allowance_used", "You've had this month's report"],
];

/** Answers each request that starts, uploads to or polls a report. */
async function stubReport(page: Page, overrides: Partial<UnfinishedReport>) {
  const json = buildUnfinishedReport(overrides);
  await page.route(`${environment.apiUrl}/reports/**`, (route) => route.fulfill({ json }));
  await page.route(`${environment.apiUrl}/reports`, (route) =>
    route.request().method() === "POST" ? route.fulfill({ json }) : route.continue(),
  );
}

test("processing: uploading", async ({ page, signIn }) => {
  const uploadUrl = `${environment.apiUrl}/reports/*/photos`;
  await page.route(uploadUrl, () => {});
  await page.route(uploadUrl, (route) => route.fulfill({ json: buildUnfinishedReport() }), {
    times: 1,
  });
  await openStoredDraft(page, await signIn(), "processing");
  await expect(page.getByText("Sending photo 2 of 3")).toBeVisible();
  await captureScreen(page, "processing-uploading");
});

test("processing: analysing and timeout", async ({ page, signIn }) => {
  await page.clock.setFixedTime(Date.now());
  await stubReport(page, { status: "processing" });
  await openStoredDraft(page, await signIn(), "processing");
  await expect(page.getByText("3 of 3 photos sent")).toBeVisible();
  await captureScreen(page, "processing-analysing");

  await page.clock.setFixedTime(Date.now() + 90_000);
  await expectHeading(page, "This is taking too long");
  await captureScreen(page, "processing-timeout");
});

test("processing: answers only and offline", async ({ page, signIn, expectedConsoleErrors }) => {
  await stubReport(page, { status: "processing", mode: "answersOnly" });
  await openStoredDraft(page, await signIn({ profile: MINOR_PROFILE }), "processing");
  await expect(page.getByText("Answers saved")).toBeVisible();
  await captureScreen(page, "processing-answers-only");

  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await page.route(`${environment.apiUrl}/reports/**`, (route) => route.abort());
  await expectHeading(page, "We couldn't reach Toothnote");
  await captureScreen(page, "processing-unreachable");

  await setOffline(page, true);
  await expectHeading(page, "Waiting for a connection");
  await captureScreen(page, "processing-offline");
});

test("processing: unusable photo", async ({ page, signIn }) => {
  await stubReport(page, {
    status: "failed",
    uploadedSlots: ["front", "lower"],
    failure: { code: "photos_unusable", slots: [{ slot: "upper", reason: "blurred" }] },
  });
  await openStoredDraft(page, await signIn(), "processing");
  await expectHeading(page, "One photo needs another go");
  await captureScreen(page, "processing-unusable-photo");

  await pressButton(page, "Retake photo");
  await takePhoto(page);
  await expect(page.getByRole("button", { name: "Go on without" })).toBeVisible();
  await captureScreen(page, "processing-unusable-twice");
});

for (const [code, heading] of PROBLEM_HEADINGS) {
  test(`processing: ${code}`, async ({ page, signIn, expectedConsoleErrors }) => {
    expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
    await page.route(`${environment.apiUrl}/questionnaires`, (route) =>
      route.fulfill({ status: 400, json: { code } }),
    );
    await openStoredDraft(page, await signIn({ profile: MINOR_PROFILE }), "processing");
    await expectHeading(page, heading);
    await captureScreen(page, `processing-${code.replaceAll("_", "-")}`);
  });
}
