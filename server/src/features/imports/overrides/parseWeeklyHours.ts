import { range } from "es-toolkit";
import type { OpeningInterval } from "../../practices/schemas.ts";
import { mergeIntervals, parseDay, parseInterval } from "../openingHours.ts";

const CLAUSE_PATTERN = /^(?:([a-z]+)(?:-([a-z]+))?:? ?)?(?:(\d[^-]*)-(\d[^-]*)|(closed))?$/;

/**
 * Parses text such as "Mon-Thu 09:00-13:00, 14:00-17:30; Fri, Sat 9am-1pm; Sun closed".
 * Returns undefined if any part of it is invalid.
 */
export function parseWeeklyHours(text: string): OpeningInterval[] | undefined {
  const clauses = text
    .toLowerCase()
    .replace(/ ?[-–—] ?| to /g, "-")
    .split(/ ?[;,|&] ?/)
    .filter(Boolean);
  const intervals: (OpeningInterval | undefined)[] = [];
  let days: number[] = [];
  let isAwaitingTimes = false;
  for (const clause of clauses) {
    const match = CLAUSE_PATTERN.exec(clause);
    if (!match) return undefined;
    const [, firstDay, lastDay, open, close, closed] = match;
    if (firstDay) {
      const clauseDays = parseDayRange(firstDay, lastDay ?? firstDay);
      if (!clauseDays) return undefined;
      days = isAwaitingTimes ? [...days, ...clauseDays] : clauseDays;
    }
    if (days.length === 0) return undefined;
    if (open && close) intervals.push(...days.map((day) => parseInterval(day, open, close)));
    isAwaitingTimes = !open && !closed;
  }
  if (isAwaitingTimes || !intervals.every((interval) => interval !== undefined)) return undefined;
  return mergeIntervals(intervals);
}

function parseDayRange(firstText: string, lastText: string): number[] | undefined {
  const [first, last] = [parseDay(firstText), parseDay(lastText)];
  if (first === undefined || last === undefined) return undefined;
  return range(first, (last < first ? last + 7 : last) + 1).map((day) => day % 7);
}
