import { range } from "es-toolkit";
import type { OpeningInterval } from "../../practices/schemas.ts";
import { mergeIntervals, parseDay, parseInterval } from "../openingHours.ts";

const CLAUSE_PATTERN = /^(?:([a-z]+)(?:-([a-z]+))?:? ?)?(?:(\d[^-]*)-(\d[^-]*)|(closed))?$/;
/** A line break in a spreadsheet cell arrives as a space before the next day's name. */
const CLAUSE_SEPARATOR_PATTERN = / ?[;,|&] ?| and | (?=mon|tue|wed|thu|fri|sat|sun)/;

/**
 * Parses text such as "Mon-Thu 09:00-13:00, 14:00-17:30; Fri, Sat 9am-1pm; Sun closed".
 * Returns undefined if any part of it is invalid, or if two intervals overlap.
 */
export function parseWeeklyHours(text: string): OpeningInterval[] | undefined {
  const clauses = text
    .toLowerCase()
    .replace(/ ?[-–—] ?| to /g, "-")
    .split(CLAUSE_SEPARATOR_PATTERN)
    .filter(Boolean);
  let intervals: OpeningInterval[] = [];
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
    if (days.length === 0 || (closed && !firstDay)) return undefined;
    if (open && close) {
      const clauseIntervals = days.flatMap((day) => parseInterval(day, open, close) ?? []);
      if (clauseIntervals.length === 0) return undefined;
      intervals.push(...clauseIntervals);
    }
    if (closed) intervals = intervals.filter(({ day }) => !days.includes(day));
    isAwaitingTimes = !open && !closed;
  }
  return isAwaitingTimes || hasOverlap(intervals) ? undefined : mergeIntervals(intervals);
}

function hasOverlap(intervals: OpeningInterval[]): boolean {
  return intervals.some(({ day, open, close }, index) =>
    intervals
      .slice(index + 1)
      .some((other) => other.day === day && other.open < close && open < other.close),
  );
}

function parseDayRange(firstText: string, lastText: string): number[] | undefined {
  const [first, last] = [parseDay(firstText), parseDay(lastText)];
  if (first === undefined || last === undefined) return undefined;
  return range(first, (last < first ? last + 7 : last) + 1).map((day) => day % 7);
}
