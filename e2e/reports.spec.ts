import type { Page } from "@playwright/test";

import { buildReportHtml } from "@/helpers/reports/pdf/buildReportHtml";
import { buildAccount } from "@test/factories";

import { expect, FAILED_REQUEST_PATTERN, setOffline, test } from "./fixtures";
import { pressButton } from "./pageActions";
import { composeReport, REPORT_SAMPLES, stubReports } from "./sampleReports";
import { tapTooth } from "./toothMap";

const LONGEST_NAME = "W".repeat(100);

async function countPdfPages(page: Page) {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString("latin1").match(/\/Type \/Page\b/g)?.length;
}

test("a tap beside a tooth opens that tooth's note", async ({ page, signIn }) => {
  await signIn({ subject: "returning-adult", profile: null });
  await page.goto("/");
  await pressButton(page, /Latest report/);

  await tapTooth(page, 36);

  await expect(page.getByRole("dialog", { name: "Lower left first molar" })).toContainText(
    "Your photos show a dark patch",
  );
});

test("a report is shared as a one-page PDF after an offline cold start", async ({
  page,
  signIn,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await signIn({ subject: "returning-adult", profile: null });
  await page.goto("/");
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("toothMap");
  await setOffline(page, true);
  await page.reload();
  await expect(page.getByText("Connect to the internet to start a report.")).toBeVisible();

  await pressButton(page, /Latest report/);
  const [documentPage] = await Promise.all([
    page.waitForEvent("popup"),
    pressButton(page, "Share as a PDF"),
  ]);

  await expect(documentPage.getByText("1 to get checked: 36 (LL6)")).toBeVisible();
  expect(await countPdfPages(documentPage)).toBe(1);
});

test("the PDF stays on one page with the longest name and any number of findings", async ({
  page,
}) => {
  const { optionKeys, photoResults } = REPORT_SAMPLES.longest;
  for (let optionCount = 0; optionCount <= optionKeys.length; optionCount++) {
    const report = composeReport({ optionKeys: optionKeys.slice(0, optionCount), photoResults });

    await page.setContent(buildReportHtml(report, buildAccount({ displayName: LONGEST_NAME })));

    expect(await countPdfPages(page), `${report.findings.length} findings`).toBe(1);
  }
});

test("the oldest of 120 reports is reached with under half of the rows mounted", async ({
  page,
  signIn,
}) => {
  const reports = Array.from({ length: 119 }, (_, monthsAgo) =>
    composeReport(REPORT_SAMPLES.typical, monthsAgo),
  );
  await signIn();
  await stubReports(page, [...reports, composeReport(REPORT_SAMPLES.nothingSpotted, 119)]);
  await page.goto("/reports");
  const dials = page.getByLabel(/^Score:/);

  await expect(async () => {
    await dials.last().scrollIntoViewIfNeeded();
    expect(await page.getByText("No marks spotted").count()).toBe(1);
  }).toPass({ intervals: [100] });

  expect(await dials.count()).toBeLessThan(60);
});
