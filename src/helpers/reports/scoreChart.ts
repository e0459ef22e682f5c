import type { ReadyReport } from "@/api/generated";

import { MAX_SCORE } from "./reportSummary";
import { areScoresComparable } from "./scoreChange";

const MAX_POINT_COUNT = 6;

export const CHART_HEIGHT = 140;
/** The y of a score of 100, which leaves room for its label. */
const TOP_Y = 30;
/** The y of a score of 0. */
export const BASELINE_Y = CHART_HEIGHT - 8;

export interface ChartPoint {
  report: ReadyReport;
  x: number;
  y: number;
}

export function getScoreY(score: number): number {
  return BASELINE_Y - (score / MAX_SCORE) * (BASELINE_Y - TOP_Y);
}

/** Plots the latest of `reports` (newest first) from left to right, centred in equal columns. */
export function getChartPoints(reports: ReadyReport[], chartWidth: number): ChartPoint[] {
  const plottedReports = reports.slice(0, MAX_POINT_COUNT).reverse();
  const columnWidth = chartWidth / plottedReports.length;
  return plottedReports.map((report, index) => ({
    report,
    x: (index + 0.5) * columnWidth,
    y: getScoreY(report.score),
  }));
}

/** Returns the pairs of adjacent points whose scores are comparable. */
export function getChartSegments(points: ChartPoint[]): { start: ChartPoint; end: ChartPoint }[] {
  return points.flatMap((start, index) => {
    const end = points[index + 1];
    return end && areScoresComparable(start.report, end.report) ? { start, end } : [];
  });
}
