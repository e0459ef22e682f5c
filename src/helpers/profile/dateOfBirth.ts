import dayjs, { type ConfigType } from "dayjs";

export interface DateFields {
  day: string;
  month: string;
  year: string;
}

type DateOfBirthError =
  "dateIncomplete" | "yearTooShort" | "dateImpossible" | "dateInFuture" | "dateTooEarly";
type DateOfBirthResult =
  { isoDate: string; error?: never } | { isoDate?: never; error: DateOfBirthError };
export type AgeGroup = "child" | "teenager" | "adult";

const MIN_YEAR = 1900;
const MIN_CONSENT_AGE = 13;
const ADULT_AGE = 18;
const MONTH_NAMES = Array.from({ length: 12 }, (_, monthIndex) =>
  dayjs().month(monthIndex).format("MMMM").toLowerCase(),
);

/** Converts a month name of at least three letters, as autofill supplies, to its number. */
function normalizeMonth(month: string): string {
  if (month.length < 3) return month;
  return String(MONTH_NAMES.findIndex((name) => name.startsWith(month.toLowerCase())) + 1);
}

export function joinDateFields({ day, month, year }: DateFields): string {
  const parts = [year.trim(), normalizeMonth(month.trim()), day.trim()];
  return parts.map((part) => part.padStart(2, "0")).join("-");
}

export function parseDateOfBirth(
  fields: DateFields,
  today: ConfigType = dayjs(),
): DateOfBirthResult {
  const year = fields.year.trim();
  if (!fields.day.trim() || !fields.month.trim() || !year) return { error: "dateIncomplete" };
  if (!/^\d{4}$/.test(year)) return { error: "yearTooShort" };
  if (Number(year) < MIN_YEAR) return { error: "dateTooEarly" };

  const isoDate = joinDateFields(fields);
  // dayjs overflows an impossible date such as 30 February, so it fails the round trip.
  if (dayjs(isoDate).format("YYYY-MM-DD") !== isoDate) return { error: "dateImpossible" };
  if (dayjs(isoDate).isAfter(today, "day")) return { error: "dateInFuture" };
  return { isoDate };
}

export function splitIsoDate(isoDate: string | null): DateFields {
  const [year = "", month = "", day = ""] = isoDate?.split("-") ?? [];
  return { day, month, year };
}

/** Selects the form's wording only; the server decides the report mode. Null for an invalid date. */
export function getAgeGroup(fields: DateFields, today: ConfigType = dayjs()): AgeGroup | null {
  const { isoDate } = parseDateOfBirth(fields, today);
  if (!isoDate) return null;
  const age = dayjs(today).diff(isoDate, "year");
  if (age < MIN_CONSENT_AGE) return "child";
  return age < ADULT_AGE ? "teenager" : "adult";
}
