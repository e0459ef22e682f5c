import { home } from "@/i18n/resources/home";
import { reports } from "@/i18n/resources/reports";
import { buildReport, buildToothMap } from "@test/factories";
import { buildUnassessedToothMap } from "@test/reportFactories";

import { getReportSummary } from "./reportSummary";

const DIAGNOSTIC_WORDING =
  /diagnos|detect|screening|triage|risk of|you have|decay|cavit|caries|gingivitis|abscess|cancer|all clear|healthy/i;

it.each([
  ["today", "This needs care today"],
  ["within_week", "Book a visit soon"],
  ["within_month", "Worth booking a visit"],
  ["routine", "No marks spotted"],
])("follows visitTimeframe %s when no tooth is flagged", (visitTimeframe, expectedHeadline) => {
  const report = buildReport({ visitTimeframe, toothMap: buildToothMap() });

  expect(getReportSummary(report).headline).toBe(expectedHeadline);
});

it.each([
  ["a tooth is flagged", { toothMap: buildToothMap({ 16: { level: "watch" } }) }],
  ["no tooth is assessed", { toothMap: buildUnassessedToothMap() }],
  ["mode is answersOnly", { mode: "answersOnly", toothMap: buildUnassessedToothMap() }],
])("makes no claim about marks when %s", (_description, overrides) => {
  const report = buildReport({ visitTimeframe: "routine", ...overrides });

  expect(getReportSummary(report).headline).toBe("Keep up your check-ups");
});

it("uses no diagnostic wording outside the disclaimer", () => {
  const wording = JSON.stringify([home, { ...reports, disclaimer: undefined }]);

  expect(wording).not.toMatch(DIAGNOSTIC_WORDING);
});
