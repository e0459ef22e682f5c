import { buildReportHistory } from "@test/reportFactories";

import { CHART_HEIGHT, getChartPoints, getChartSegments } from "./scoreChart";

function plotReports(overridesList) {
  return getChartPoints(buildReportHistory(overridesList), 300);
}

it("plots a later, higher score further right and higher", () => {
  const [earlier, later] = plotReports([{ score: 80 }, { score: 60 }]);

  expect([earlier.x, later.x]).toEqual([75, 225]);
  expect(later.y).toBeLessThan(earlier.y);
});

it("joins only adjacent scores of the same mode", () => {
  const segments = getChartSegments(plotReports([{}, {}, { mode: "answersOnly" }]));

  expect(segments.map(({ start, end }) => [start.x, end.x])).toEqual([[150, 250]]);
});

it("labels a local minimum below its point", () => {
  const [, minimum] = plotReports([{ score: 80 }, { score: 30 }, { score: 80 }]);

  expect(minimum.labelY).toBeGreaterThan(minimum.y);
});

it("keeps the label of score 0 inside the chart", () => {
  const [, minimum] = plotReports([{ score: 80 }, { score: 0 }, { score: 80 }]);

  expect(minimum.labelY).toBeLessThanOrEqual(CHART_HEIGHT);
});
