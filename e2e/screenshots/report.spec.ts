import type { Page } from "@playwright/test";

import type { ReadyReport } from "@/api/generated";

import { captureScreen } from "../captureScreen";
import { environment } from "../environment";
import { expect, FAILED_REQUEST_PATTERN, test } from "../fixtures";
import { composeReport, REPORT_SAMPLES, stubReports } from "../sampleReports";
import { tapTooth } from "../toothMap";

async function openReport(page: Page, report: ReadyReport, reports = [report]) {
  await stubReports(page, reports);
  await page.goto(`/reports/${report.id}`);
  await expect(page.getByText("When to see a dentist")).toBeVisible();
}

async function captureSection(page: Page, title: string, name: string) {
  await page.getByText(title, { exact: true }).evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, name);
}

test.beforeEach(({ signIn }) => signIn());

test("report", async ({ page }) => {
  const report = composeReport(REPORT_SAMPLES.typical);
  await openReport(page, report, [report, composeReport(REPORT_SAMPLES.earlier, 1)]);
  await captureScreen(page, "report");
  await captureSection(page, "Your tooth map", "report-map");
  await captureSection(page, "What we noticed", "report-findings");
  await page.getByRole("button", { name: "Your answers" }).click();
  await captureSection(page, "Your answers", "report-answers");
});

test("tooth sheet and tooth list", async ({ page }) => {
  await openReport(page, composeReport(REPORT_SAMPLES.typical));
  await tapTooth(page, 16);
  await captureSection(page, "Your tooth map", "report-tooth-sheet");
  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: "See all 32 teeth as a list" }).click();
  await expect(page.getByRole("heading", { name: "All 32 teeth" })).toBeVisible();
  await captureScreen(page, "report-tooth-list");
  await page.getByRole("button", { name: "Lower left wisdom tooth" }).click();
  await captureScreen(page, "report-tooth-not-seen");
});

for (const [name, sample] of [
  ["urgent", REPORT_SAMPLES.urgent],
  ["nothing-spotted", REPORT_SAMPLES.nothingSpotted],
  ["answers-only", REPORT_SAMPLES.answersOnly],
  ["unreadable-photos", REPORT_SAMPLES.unreadablePhotos],
  ["longest", REPORT_SAMPLES.longest],
] as const) {
  test(`report: ${name}`, async ({ page }) => {
    await openReport(page, composeReport(sample));
    await captureScreen(page, `report-${name}`);
    await captureSection(page, "Your tooth map", `report-${name}-map`);
  });
}

test("older report", async ({ page }) => {
  const report = composeReport(REPORT_SAMPLES.withinWeek, 4);
  await openReport(page, report, [
    composeReport(REPORT_SAMPLES.typical),
    report,
    composeReport(REPORT_SAMPLES.earlier, 5),
  ]);
  await captureScreen(page, "report-older");
});

test("unknown report", async ({ page }) => {
  await page.goto("/reports/unknown");
  await expect(page.getByText("We can't find that report")).toBeVisible();
  await captureScreen(page, "report-not-found");
});

for (const [name, path] of [
  ["home", "/"],
  ["reports", "/reports"],
  ["report", "/reports/1"],
] as const) {
  test(`${name}: loading`, async ({ page }) => {
    // Without its timeout, the request stays pending however long the capture takes.
    await page.addInitScript(
      'Object.defineProperty(XMLHttpRequest.prototype, "timeout", { set() {} })',
    );
    await page.route(`${environment.apiUrl}/reports`, () => {});
    await page.goto(path);
    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
    await captureScreen(page, `${name}-loading`);
  });

  test(`${name}: error`, async ({ page, expectedConsoleErrors }) => {
    expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
    await page.route(`${environment.apiUrl}/reports`, (route) => route.fulfill({ status: 500 }));
    await page.goto(path);
    await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}
