import type { ReadyReport, VisitTimeframe } from "@/api/generated";
import { getFlaggedTeeth } from "@/helpers/teeth/toothStatus";
import { i18n } from "@/i18n/i18n";
import type { Tone } from "@/tokens/tones";

export const MAX_SCORE = 100;

export const TIMEFRAME_TONES: Record<VisitTimeframe, Tone> = {
  today: "concern",
  within_week: "watch",
  within_month: "brand",
  routine: "brand",
};

/** What a report's score was computed from. `unreadablePhotos` contribute nothing to it. */
type ReportSource = "photos" | "answersOnly" | "unreadablePhotos";

export function getReportSource({ mode, toothMap }: ReadyReport): ReportSource {
  if (mode === "answersOnly") return "answersOnly";
  return toothMap.some((tooth) => tooth.isAssessed) ? "photos" : "unreadablePhotos";
}

export function getReportSummary(report: ReadyReport): { headline: string; advice: string } {
  const isNothingSpotted =
    report.visitTimeframe === "routine" &&
    getReportSource(report) === "photos" &&
    getFlaggedTeeth(report.toothMap).length === 0;
  const key = isNothingSpotted ? "nothingSpotted" : report.visitTimeframe;
  return i18n.t(`summary.${key}`, { ns: "reports", returnObjects: true });
}
