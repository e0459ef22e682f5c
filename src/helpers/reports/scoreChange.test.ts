import { buildReportHistory, buildUnassessedToothMap } from "@test/reportFactories";

import { getScoreChange } from "./scoreChange";

function getLatestChange(overridesList) {
  const reports = buildReportHistory(overridesList);
  return getScoreChange(reports[0], reports);
}

it.each([
  [75, "up", 5],
  [74, "same", 4],
  [66, "same", 4],
  [65, "down", 5],
])("classifies a change from 70 to %i as %s", (score, direction, points) => {
  expect(getLatestChange([{ score }, { score: 70 }])).toEqual({
    direction,
    points,
    month: "November",
  });
});

it("returns undefined for the oldest report", () => {
  const reports = buildReportHistory([{}, {}]);

  expect(getScoreChange(reports[1], reports)).toBeUndefined();
});

it("does not compare reports of different modes", () => {
  expect(getLatestChange([{ mode: "photo" }, { mode: "answersOnly" }])).toBeUndefined();
});

it("skips an earlier photo report with no assessed tooth", () => {
  const change = getLatestChange([
    { score: 80 },
    { score: 100, toothMap: buildUnassessedToothMap() },
    { score: 70 },
  ]);

  expect(change).toEqual({ direction: "up", points: 10, month: "October" });
});

it.each([
  ["2026-01", "January"],
  ["2025-12", "December 2025"],
])("names %s as %s from December 2026", (periodMonth, expectedMonth) => {
  expect(getLatestChange([{}, { periodMonth }]).month).toBe(expectedMonth);
});
