import { sortBy } from "es-toolkit";
import type { OpeningInterval } from "../practices/schemas.ts";

const DAY_NAMES = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"];
const TIME_PATTERN = /^(\d{1,2})(?:[:.]?([0-5]\d))? ?(am|pm)?$/;

/** Accepts a day's name or its first three or more letters. Sunday is 0. */
export function parseDay(text: string): number | undefined {
  const day = DAY_NAMES.findIndex((name) => name.startsWith(text.toLowerCase()));
  return text.length >= 3 && day >= 0 ? day : undefined;
}

/** Returns undefined unless both times are valid and the interval ends later on the same day. */
export function parseInterval(
  day: number | undefined,
  openText: string,
  closeText: string,
): OpeningInterval | undefined {
  const open = parseTime(openText);
  const closeTime = parseTime(closeText);
  if (day === undefined || !open || !closeTime || open === closeTime) return undefined;
  const close = closeTime === "00:00" ? "24:00" : closeTime;
  return open < close ? { day, open, close } : undefined;
}

/** Sorts `intervals`, and merges those that overlap or touch. */
export function mergeIntervals(intervals: OpeningInterval[]): OpeningInterval[] {
  const merged: OpeningInterval[] = [];
  for (const interval of sortBy(intervals, ["day", "open"])) {
    const last = merged.at(-1);
    if (last?.day !== interval.day || last.close < interval.open) merged.push({ ...interval });
    else if (last.close < interval.close) last.close = interval.close;
  }
  return merged;
}

/** Converts "9", "09.00", "0900", "9am" or "5:30 pm" to HH:MM. */
function parseTime(text: string): string | undefined {
  const [, hourText, minutes = "00", typedPeriod] =
    TIME_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  if (!hourText) return undefined;
  // No practice opens or closes at "1:30" in the night; 24-hour time would write that as "01:30".
  const period = typedPeriod ?? (/^[1-6]$/.test(hourText) ? "pm" : undefined);
  const hour = period ? (Number(hourText) % 12) + (period === "pm" ? 12 : 0) : Number(hourText);
  const time = `${String(hour).padStart(2, "0")}:${minutes}`;
  return time <= "24:00" && Number(hourText) <= (period ? 12 : 24) ? time : undefined;
}
