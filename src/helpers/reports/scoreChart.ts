import type { ReadyReport } from "@/api/generated";

import { MAX_SCORE } from "./reportSummary";
import { areScoresComparable } from "./scoreChange";

const MAX_POINT_COUNT = 6;
const LABEL_OFFSETS = { above: -12, below: 21 };

export const CHART_HEIGHT = 140;
/** The y of a score of 100, which leaves room for its label. */
const TOP_Y = 30;
/** The y of a score of 0. */
export const BASELINE_Y = CHART_HEIGHT - 8;

export interface ChartPoint {
  report: ReadyReport;
  x: number;
  y: number;
  labelY: number;
}

export function getScoreY(score: number): number {
  return BASELINE_Y - (score / MAX_SCORE) * (BASELINE_Y - TOP_Y);
}

/** A local minimum is labelled below its point, where the line does not cross the label. */
function getLabelY(score: number, adjacentScores: number[]): number {
  const belowY = getScoreY(score) + LABEL_OFFSETS.below;
  const isLocalMinimum = score < Math.min(...adjacentScores);
  return isLocalMinimum && belowY <= CHART_HEIGHT ? belowY : getScoreY(score) + LABEL_OFFSETS.above;
}

/** Plots the latest of `reports` (newest first) from left to right, centred in equal columns. */
export function getChartPoints(reports: ReadyReport[], chartWidth: number): ChartPoint[] {
  const plottedReports = reports.slice(0, MAX_POINT_COUNT).reverse();
  const columnWidth = chartWidth / plottedReports.length;
  return plottedReports.map((report, index) => {
    const adjacentScores = [index - 1, index + 1].map(
      (adjacentIndex) => plottedReports[adjacentIndex]?.score ?? 0,
    );
    return {
      report,
      x: (index + 0.5) * columnWidth,
      y: getScoreY(report.score),
      labelY: getLabelY(report.score, adjacentScores),
    };
  });
}

/** Returns the pairs of adjacent points whose scores are comparable. */
export function getChartSegments(points: ChartPoint[]): { start: ChartPoint; end: ChartPoint }[] {
  return points.flatMap((start, index) => {
    const end = points[index + 1];
    return end && areScoresComparable(start.report, end.report) ? { start, end } : [];
  });
}
