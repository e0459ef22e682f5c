import { sql, type SelectQueryBuilder } from "kysely";
import type { Database, Tables } from "../../db/database.ts";
import type { Practice } from "./schemas.ts";

export type AgeGroup = "adults" | "children";

export const NHS_COLUMNS = {
  adults: { accepting: "nhsAcceptingAdults", confirmedOn: "nhsAdultsConfirmedOn" },
  children: { accepting: "nhsAcceptingChildren", confirmedOn: "nhsChildrenConfirmedOn" },
} as const;

const ACCEPTS_REQUESTS = sql<boolean>`(
  is_open AND booking_email IS NOT NULL AND (booking_email_expires_on < current_date) IS NOT TRUE
)`;

/** Selects the API's view of a practice, which never includes the booking email. */
export function selectPractices(
  db: Database,
  ageGroup: AgeGroup,
): SelectQueryBuilder<Tables, "practices", Practice> {
  return db
    .selectFrom("practices")
    .select((builder) => [
      "id",
      "name",
      "addressLines",
      "town",
      "postcode",
      "nation",
      "lat",
      "lng",
      "isLocationApproximate",
      "hours",
      "treatments",
      builder.ref(NHS_COLUMNS[ageGroup].accepting).as("nhsAccepting"),
      builder.ref(NHS_COLUMNS[ageGroup].confirmedOn).as("nhsConfirmedOn"),
      "googleRating",
      "ratingCount",
      ACCEPTS_REQUESTS.as("acceptsRequests"),
      "isOpen as isListed",
      "registerUrl",
      "websiteUrl",
    ]);
}

/** Includes closed practices, because past booking requests link to them. */
export function findPractice(
  db: Database,
  practiceId: string,
  ageGroup: AgeGroup,
): Promise<Practice | undefined> {
  return selectPractices(db, ageGroup).where("id", "=", practiceId).executeTakeFirst();
}

/** `bookingEmail` is null whenever the practice's `acceptsRequests` is false. */
export function findBookingRecipient(
  db: Database,
  practiceId: string,
): Promise<{ name: string; bookingEmail: string | null } | undefined> {
  const bookingEmail = sql<string | null>`CASE WHEN ${ACCEPTS_REQUESTS} THEN booking_email END`;
  return db
    .selectFrom("practices")
    .select(["name", bookingEmail.as("bookingEmail")])
    .where("id", "=", practiceId)
    .executeTakeFirst();
}
