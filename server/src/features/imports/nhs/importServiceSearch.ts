import { text } from "node:stream/consumers";
import { z } from "zod";
import type { Database } from "../../../db/database.ts";
import { getUkDate } from "../../../time/ukCalendar.ts";
import type { PracticeDetails } from "../../practices/practiceDetails.ts";
import type { Treatment } from "../../practices/schemas.ts";
import { assertUsableRows } from "../editions.ts";
import { readText } from "../files/readText.ts";
import type { ImportCounts, ImportInput } from "../importer.ts";
import { mergeIntervals, parseDay, parseInterval } from "../openingHours.ts";
import {
  buildAcceptance,
  buildNhsRecords,
  requireSourceDate,
  saveNhsRecords,
  type NhsRow,
} from "./nhsSource.ts";

const textSchema = z
  .string()
  .nullish()
  .transform((value) => value?.trim() ?? "");

const organisationSchema = z.object({
  ODSCode: textSchema,
  OrganisationName: z.string(),
  OrganisationTypeId: z.string(),
  Address1: textSchema,
  Address2: textSchema,
  Address3: textSchema,
  City: textSchema,
  Postcode: textSchema,
  Services: z.array(z.object({ ServiceName: textSchema })).nullish(),
  Contacts: z
    .array(
      z.object({
        ContactType: textSchema,
        ContactMethodType: textSchema,
        ContactValue: textSchema,
      }),
    )
    .nullish(),
  OpeningTimes: z
    .array(
      z.object({
        Weekday: textSchema,
        OpeningTime: textSchema,
        ClosingTime: textSchema,
        OpeningTimeType: textSchema,
        IsOpen: z.boolean(),
      }),
    )
    .nullish(),
  AcceptingPatients: z
    .object({
      Dentist: z
        .array(z.object({ Id: z.int(), AcceptingPatients: z.boolean().nullish() }))
        .nullish(),
    })
    .nullish(),
  LastUpdatedDates: z.object({ DentistsAcceptingPatients: z.coerce.date().nullish() }).nullish(),
});

const responseSchema = z.object({ value: z.array(organisationSchema) });

type Organisation = z.infer<typeof organisationSchema>;

const PATIENT_GROUP_IDS = { adults: 1, children: 3, urgentCare: 4, referralOnly: 5 };

const TREATMENT_PATTERNS: [Treatment, RegExp][] = [
  ["Root canal", /root canal|endodont/i],
  ["Extractions", /oral surgery/i],
  ["Braces and aligners", /orthodont/i],
  ["Emergency care", /urgent/i],
  ["Sedation", /sedation/i],
];

/** Each file is one page of results, so organisations that it omits are left as they are. */
export async function importServiceSearch(db: Database, input: ImportInput): Promise<ImportCounts> {
  const datedInput = requireSourceDate(input);
  const rows: NhsRow[] = [];
  for (const path of input.paths) {
    input.log.reportProgress(`Reading ${path}`);
    for (const [index, organisation] of (await readOrganisations(path)).entries()) {
      input.log.countRow();
      if (organisation.OrganisationTypeId !== "DEN") input.log.skipRow("not a dentist");
      else rows.push(convertToRow(organisation, `${path} value[${index}]`, datedInput.sourceDate));
    }
  }
  const records = buildNhsRecords(rows, datedInput);
  assertUsableRows(input, records.length);
  return saveNhsRecords(db, records, input);
}

async function readOrganisations(path: string): Promise<Organisation[]> {
  const json = await text(readText(path, "utf-8"));
  if (json.trim() === "") throw new Error(`${path} is empty`);
  try {
    return responseSchema.parse(JSON.parse(json)).value;
  } catch (error) {
    const [issue] = error instanceof z.ZodError ? error.issues : [];
    const cause = issue
      ? `${issue.path.join(".")}: ${issue.message}`
      : "its JSON is truncated or malformed";
    throw new Error(`${path} is not an NHS Service Search response: ${cause}`, { cause: error });
  }
}

function convertToRow(organisation: Organisation, position: string, sourceDate: string): NhsRow {
  const { Address1, Address2, Address3, City, Contacts } = organisation;
  const emailContact = Contacts?.find(
    (contact) => contact.ContactType === "Primary" && contact.ContactMethodType === "Email",
  );
  return {
    source: "serviceSearch",
    position,
    nhsCode: organisation.ODSCode,
    name: organisation.OrganisationName,
    addressFields: [Address1, Address2, Address3, City],
    postcode: organisation.Postcode,
    email: emailContact?.ContactValue,
    details: {
      ...parseHours(organisation),
      ...parseTreatments(organisation),
      ...parseAcceptance(organisation, sourceDate),
    },
  };
}

function parseHours({ OpeningTimes }: Organisation): PracticeDetails {
  const intervals = (OpeningTimes ?? [])
    .filter((time) => time.IsOpen && time.OpeningTimeType === "General")
    .flatMap(
      (time) => parseInterval(parseDay(time.Weekday), time.OpeningTime, time.ClosingTime) ?? [],
    );
  return intervals.length > 0 ? { hours: mergeIntervals(intervals) } : {};
}

function parseTreatments(organisation: Organisation): PracticeDetails {
  const serviceNames = (organisation.Services ?? []).map((service) => service.ServiceName);
  if (getAcceptance(organisation, "urgentCare")) serviceNames.push("Urgent care");
  const treatments = TREATMENT_PATTERNS.filter(([, pattern]) =>
    serviceNames.some((name) => pattern.test(name)),
  ).map(([treatment]) => treatment);
  return treatments.length > 0 ? { treatments } : {};
}

function parseAcceptance(organisation: Organisation, sourceDate: string): PracticeDetails {
  const updatedAt = organisation.LastUpdatedDates?.DentistsAcceptingPatients;
  const confirmedOn = updatedAt ? getUkDate(updatedAt) : sourceDate;
  const details = {
    nhsAdults: buildAcceptance(getAcceptance(organisation, "adults"), confirmedOn),
    nhsChildren: buildAcceptance(getAcceptance(organisation, "children"), confirmedOn),
    isReferralOnly: getAcceptance(organisation, "referralOnly") ?? false,
  };
  return Object.values(details).some(Boolean) ? details : {};
}

function getAcceptance(
  { AcceptingPatients }: Organisation,
  patientGroup: keyof typeof PATIENT_GROUP_IDS,
): boolean | undefined {
  const entry = AcceptingPatients?.Dentist?.find(
    ({ Id }) => Id === PATIENT_GROUP_IDS[patientGroup],
  );
  return entry?.AcceptingPatients ?? undefined;
}
