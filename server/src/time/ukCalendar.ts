import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);
dayjs.extend(timezone);

const ADULT_AGE_YEARS = 18;

/** Returns the UK calendar date of `instant` as YYYY-MM-DD. */
export function getUkDate(instant: Date): string {
  return dayjs(instant).tz("Europe/London").format("YYYY-MM-DD");
}

/** Returns the UK calendar month of `instant` as YYYY-MM. */
export function getPeriodMonth(instant: Date): string {
  return getUkDate(instant).slice(0, "YYYY-MM".length);
}

/** Returns the first date of the month after `periodMonth` as YYYY-MM-DD. */
export function getResetDate(periodMonth: string): string {
  return dayjs.utc(`${periodMonth}-01`).add(1, "month").format("YYYY-MM-DD");
}

/** Compares dates as strings, so a 29 February birthday takes effect on 1 March in common years. */
export function isMinorAt(dateOfBirth: string, instant: Date): boolean {
  const [year, month, day] = dateOfBirth.split("-");
  return getUkDate(instant) < `${Number(year) + ADULT_AGE_YEARS}-${month}-${day}`;
}
