import dayjs from "dayjs";

import type { ReadyReport } from "@/api/generated";

import { getReportSource } from "./reportSummary";

/** A smaller difference is within the variation between two sets of photos of one mouth. */
const MIN_SIGNIFICANT_POINTS = 5;

export interface ScoreChange {
  direction: "up" | "down" | "same";
  /** The absolute difference between the scores. */
  points: number;
  /** The earlier report's month, with its year when it is a year or more earlier. */
  month: string;
}

export function areScoresComparable(first: ReadyReport, second: ReadyReport): boolean {
  return getReportSource(first) === getReportSource(second);
}

function getDirection(difference: number): ScoreChange["direction"] {
  if (Math.abs(difference) < MIN_SIGNIFICANT_POINTS) return "same";
  return difference > 0 ? "up" : "down";
}

/** Compares `report` with the last comparable report before it. `reports` is newest first. */
export function getScoreChange(
  report: ReadyReport,
  reports: ReadyReport[],
): ScoreChange | undefined {
  const previousReport = reports.find(
    (candidate) =>
      candidate.periodMonth < report.periodMonth && areScoresComparable(candidate, report),
  );
  if (!previousReport) return undefined;

  const difference = report.score - previousReport.score;
  const previousMonth = dayjs(previousReport.periodMonth);
  const isWithinYear = dayjs(report.periodMonth).diff(previousMonth, "year") === 0;
  return {
    direction: getDirection(difference),
    points: Math.abs(difference),
    month: previousMonth.format(isWithinYear ? "MMMM" : "MMMM YYYY"),
  };
}
