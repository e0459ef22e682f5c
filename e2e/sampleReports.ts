import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";
import dayjs from "dayjs";

import type { ReadyReport, ToothLevel } from "@/api/generated";
import { FDI_NUMBERS, getPosition } from "@/helpers/teeth/toothNumbering";
import { buildReport } from "@test/factories";

import { buildAnswers } from "../server/dev/buildAnswers";
import { labelAnswers } from "../server/src/features/questionnaires/labelAnswers";
import type { OptionKey } from "../server/src/features/questionnaires/questionDefinitions";
import { listQuestions } from "../server/src/features/questionnaires/questions";
import {
  composeAnswersOnlyReport,
  composePhotoReport,
} from "../server/src/features/reports/generator/composeReport";
import type { ToothResultsBySlot } from "../server/src/features/reports/generator/toothMap";
import { environment } from "./environment";

export interface ReportSample {
  optionKeys: OptionKey[];
  /** Absent for an answers-only report. */
  photoResults?: ToothResultsBySlot;
}

/** Builds the results of photos that show every tooth but the wisdom teeth. */
function buildPhotoResults(levels: Record<number, ToothLevel> = {}): ToothResultsBySlot {
  const teeth = FDI_NUMBERS.filter((fdi) => getPosition(fdi) < 8).map((fdi) => ({
    fdi,
    level: levels[fdi] ?? "none",
  }));
  return {
    front: [],
    upper: teeth.filter(({ fdi }) => fdi < 30),
    lower: teeth.filter(({ fdi }) => fdi > 30),
  };
}

const MOSTLY_MARKED_TEETH = Object.fromEntries(
  FDI_NUMBERS.slice(2).map((fdi): [number, ToothLevel] => [
    fdi,
    fdi % 2 === 0 ? "watch" : "concern",
  ]),
);

export const REPORT_SAMPLES = {
  typical: {
    optionKeys: ["bleedingGums.sometimes", "brushing.onceDaily", "lastVisit.oneToTwoYears"],
    photoResults: buildPhotoResults({ 16: "watch", 36: "concern" }),
  },
  earlier: {
    optionKeys: [
      "bleedingGums.often",
      "lastVisit.overTwoYears",
      "sugar.frequently",
      "sensitivity.brief",
    ],
    photoResults: buildPhotoResults({ 36: "watch" }),
  },
  withinWeek: {
    optionKeys: [
      "pain.moderate",
      "bleedingGums.often",
      "lastVisit.overTwoYears",
      "sugar.frequently",
    ],
    photoResults: buildPhotoResults({ 26: "watch", 36: "watch" }),
  },
  urgent: {
    optionKeys: ["urgentSigns.swelling", "pain.severe", "painAreas.lowerRight"],
    photoResults: buildPhotoResults({ 46: "watch" }),
  },
  nothingSpotted: { optionKeys: [], photoResults: buildPhotoResults() },
  unreadablePhotos: { optionKeys: ["sensitivity.brief", "sugar.frequently"], photoResults: {} },
  answersOnly: {
    optionKeys: ["pain.mild", "painAreas.lowerLeft", "sugar.frequently", "brushing.onceDaily"],
  },
  /** Gives every finding and every kind of tooth note that can occur together. */
  longest: {
    optionKeys: [
      "urgentSigns.swelling",
      "pain.severe",
      "painAreas.upperFront",
      "painAreas.upperRight",
      "painAreas.lowerLeft",
      "painAreas.lowerFront",
      "painAreas.lowerRight",
      "concerns.appearance",
      "concerns.ulcerOrLump",
      "concerns.looseTooth",
      "concerns.chippedTooth",
      "concerns.badBreath",
      "concerns.grinding",
      "concerns.nervous",
      "urgentSigns.injury",
      "urgentSigns.bleeding",
      "sensitivity.brief",
      "bleedingGums.often",
      "lastVisit.never",
      "brushing.lessOften",
      "sugar.frequently",
      "tobacco.current",
    ],
    photoResults: { ...buildPhotoResults(MOSTLY_MARKED_TEETH), front: undefined },
  },
} satisfies Record<string, ReportSample>;

/** Returns the report that the server's rules give for a sample, `monthsAgo` months ago. */
export function composeReport(
  { optionKeys, photoResults }: ReportSample,
  monthsAgo = 0,
): ReadyReport {
  const isMinor = photoResults === undefined;
  const answers = labelAnswers(listQuestions(isMinor), buildAnswers(optionKeys, { isMinor }));
  const readyAt = dayjs().subtract(monthsAgo, "month");
  return buildReport({
    ...(isMinor ? composeAnswersOnlyReport(answers) : composePhotoReport(answers, photoResults)),
    id: randomUUID(),
    mode: isMinor ? "answersOnly" : "photo",
    answers,
    periodMonth: readyAt.format("YYYY-MM"),
    readyAt: readyAt.toISOString(),
  });
}

/** Answers GET /reports with `reports`, as the test server makes only one fixed report a month. */
export async function stubReports(page: Page, reports: ReadyReport[]): Promise<void> {
  await page.route(`${environment.apiUrl}/reports`, (route) => route.fulfill({ json: reports }));
}
