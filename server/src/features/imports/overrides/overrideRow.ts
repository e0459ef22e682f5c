import { z } from "zod";
import { splitNameWords } from "../../practices/nameWords.ts";
import type { NhsAcceptance, PracticeDetails } from "../../practices/practiceDetails.ts";
import { treatmentSchema, type Treatment } from "../../practices/schemas.ts";
import type { TableFormat } from "../files/findHeader.ts";
import { parseBoolean, parseDecimal, parseEmail } from "../files/parseFields.ts";
import { parseWeeklyHours } from "./parseWeeklyHours.ts";

/** Each column but the first and the last is named as the PracticeDetails property it sets. */
const COLUMNS = {
  practiceId: ["practice_id", "id"],
  bookingEmail: ["booking_email", "email", "email_address"],
  hours: ["hours", "opening_hours", "opening_times"],
  treatments: ["treatments"],
  nhsAdults: ["nhs_accepting_adults", "nhs_adults"],
  nhsChildren: ["nhs_accepting_children", "nhs_children"],
  googleRating: ["google_rating", "rating"],
  ratingCount: ["rating_count", "review_count", "reviews"],
  nhsConfirmedOn: ["nhs_confirmed_on"],
};

export type OverrideColumn = keyof typeof COLUMNS;

export const OVERRIDES_FORMAT: TableFormat<OverrideColumn> = {
  description: "a practice overrides file",
  columns: COLUMNS,
  optionalColumns: Object.keys(COLUMNS).slice(1) as OverrideColumn[],
  reservedHeadingPattern: /book|mail|hour|treat|accept|adult|child|confirm|google|rating|review/i,
};

/** An empty cell parses to undefined (no override), and "none" to null (no value). */
function createCellSchema<Value>(
  parse: (text: string) => Value | undefined,
  expected: string,
): z.ZodType<Value | null | undefined, string> {
  return z.string().transform((text, context) => {
    if (text === "") return undefined;
    if (text.toLowerCase() === "none") return null;
    const value = parse(text);
    if (value === undefined) context.addIssue(`must be ${expected}, received "${text}"`);
    return value;
  });
}

export const overrideCellsSchema = z.object({
  practiceId: z.string().min(1, "is empty").toLowerCase(),
  bookingEmail: createCellSchema(parseEmail, "one email address"),
  hours: createCellSchema(parseWeeklyHours, 'in the form "Mon-Fri 09:00-17:30; Sat 09:00-13:00"'),
  treatments: createCellSchema(parseTreatments, `a list of ${treatmentSchema.options.join(", ")}`),
  nhsAdults: createCellSchema(parseBoolean, "yes or no"),
  nhsChildren: createCellSchema(parseBoolean, "yes or no"),
  googleRating: createCellSchema(parseRating, "a number from 1 to 5"),
  ratingCount: createCellSchema(parseCount, "a whole number"),
});

export function convertToDetails(
  values: z.infer<typeof overrideCellsSchema>,
  confirmedOn: string | null,
): PracticeDetails {
  const { bookingEmail, hours, treatments } = values;
  const addDate = (isAccepting?: boolean | null): NhsAcceptance | null | undefined =>
    typeof isAccepting === "boolean" ? { isAccepting, confirmedOn } : isAccepting;
  return {
    bookingEmail:
      typeof bookingEmail === "string" ? { address: bookingEmail, expiresOn: null } : bookingEmail,
    hours: hours === null ? [] : hours,
    treatments: treatments === null ? [] : treatments,
    nhsAdults: addDate(values.nhsAdults),
    nhsChildren: addDate(values.nhsChildren),
    googleRating: values.googleRating,
    ratingCount: values.ratingCount,
  };
}

/** Accepts any separator, because a line break in a spreadsheet cell arrives as a space. */
function parseTreatments(text: string): Treatment[] | undefined {
  // Omitting every "s" makes a singular equal to its plural.
  const getKey = (name: string): string => splitNameWords(name).join("").replaceAll("s", "");
  const textKey = getKey(text);
  const treatments = treatmentSchema.options.filter((option) => textKey.includes(getKey(option)));
  const remainder = treatments.reduce((key, option) => key.replaceAll(getKey(option), ""), textKey);
  return treatments.length > 0 && remainder === "" ? treatments : undefined;
}

function parseRating(text: string): number | undefined {
  const rating = parseDecimal(text);
  return rating !== undefined && rating >= 1 && rating <= 5 ? rating : undefined;
}

/** A count has no fraction, so a separator before three digits groups thousands. */
function parseCount(text: string): number | undefined {
  const digits = text.replace(/[,. '](?=\d{3}\b)/g, "").replace(/[.,]0+$/, "");
  return /^\d{1,7}$/.test(digits) ? Number(digits) : undefined;
}
