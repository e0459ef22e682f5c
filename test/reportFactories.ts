import dayjs from "dayjs";

import type { ReadyReport, ToothEntry } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { queryKeys } from "@/api/queryKeys";

import { buildReport, buildToothMap } from "./factories";

/** Builds one report a month up to December 2026, newest first, with ids "report-<index>". */
export function buildReportHistory(overridesList: Partial<ReadyReport>[]): ReadyReport[] {
  return overridesList.map((overrides, index) => {
    const readyAt = dayjs("2026-12-06T10:00").subtract(index, "month");
    const periodMonth = readyAt.format("YYYY-MM");
    return buildReport({
      id: `report-${index}`,
      readyAt: readyAt.toISOString(),
      periodMonth,
      ...overrides,
    });
  });
}

export function cacheReports(overridesList: Partial<ReadyReport>[]): void {
  queryClient.setQueryData(queryKeys.reports, buildReportHistory(overridesList));
}

/** Builds 32 teeth that no photo showed, with `painfulFdiNumbers` at level "watch". */
export function buildUnassessedToothMap(painfulFdiNumbers: number[] = []): ToothEntry[] {
  return buildToothMap().map(({ fdi }) => ({
    fdi,
    level: painfulFdiNumbers.includes(fdi) ? "watch" : "none",
    isAssessed: false,
    note: "We haven't looked at this tooth.",
  }));
}
