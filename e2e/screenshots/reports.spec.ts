import { captureScreen } from "../captureScreen";
import { expect, FAILED_REQUEST_PATTERN, setOffline, test } from "../fixtures";
import { composeReport, REPORT_SAMPLES, stubReports } from "../sampleReports";

const { typical, earlier, withinWeek, urgent, nothingSpotted, answersOnly } = REPORT_SAMPLES;

test.beforeEach(({ signIn }) => signIn());

test("reports: empty", async ({ page, expectedConsoleErrors }) => {
  await page.goto("/reports");
  await expect(page.getByText("No reports yet")).toBeVisible();
  await captureScreen(page, "reports-empty");

  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await setOffline(page, true);
  await expect(page.getByRole("button", { name: "Start report" })).toBeDisabled();
  await captureScreen(page, "reports-empty-offline");
});

for (const [name, samples] of [
  ["one", [nothingSpotted]],
  ["list", [typical, earlier, withinWeek]],
  ["long-list", [nothingSpotted, typical, earlier, urgent, withinWeek, answersOnly, answersOnly]],
] as const) {
  test(`reports: ${name}`, async ({ page }) => {
    await stubReports(
      page,
      samples.map((sample, monthsAgo) => composeReport(sample, monthsAgo)),
    );
    await page.goto("/reports");
    await expect(page.getByRole("img", { name: /^Score/ }).first()).toBeVisible();
    await captureScreen(page, `reports-${name}`);
  });
}
