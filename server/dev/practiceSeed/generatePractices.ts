import { base, Faker } from "@faker-js/faker";
import { uniqBy } from "es-toolkit";
import type { RegisterEntry } from "../../src/db/directoryTables.ts";
import { parseWeeklyHours } from "../../src/features/imports/overrides/parseWeeklyHours.ts";
import { REGISTER_URL_BY_NATION } from "../../src/features/imports/registers/registerUrls.ts";
import type { BundledCentroid } from "../../src/features/places/bundledGazetteer.ts";
import type { PracticeDetails } from "../../src/features/practices/practiceDetails.ts";
import { treatmentSchema } from "../../src/features/practices/schemas.ts";
import {
  CHAIN_NAMES,
  NAME_STEMS,
  NAME_SUFFIXES,
  STREETS,
  SURNAMES,
  WEEKLY_HOURS,
} from "./vocabulary.ts";

export interface FictionalPractice {
  entry: RegisterEntry;
  details: PracticeDetails;
}

const POSTCODES_PER_PRACTICE = 140;
const PRACTICES_PER_NORTHERN_IRISH_DISTRICT = 4;

/** No real postcode ends in these letters, so no fictional address can be a real one. */
const UNUSED_UNIT_LETTERS = "CKMV";

/** Returns the same practices on every call, distributed as the UK's postcodes are. */
export function generatePractices(centroids: BundledCentroid[], now: Date): FictionalPractice[] {
  const faker = new Faker({ locale: base, seed: 1 });
  faker.setDefaultRefDate(now);
  const practices = centroids
    .flatMap((centroid) => Array<BundledCentroid>(countPractices(centroid)).fill(centroid))
    .map((centroid, index) => {
      const entry = generateEntry(faker, centroid, `dev-${index + 1}`);
      return { entry, details: generateDetails(faker, entry) };
    });
  return uniqBy(practices, ({ entry }) => `${entry.name} ${entry.addressLines.at(-1)}`);
}

function countPractices({ code, postcodeCount }: BundledCentroid): number {
  if (code.startsWith("BT")) return PRACTICES_PER_NORTHERN_IRISH_DISTRICT;
  return code.includes(" ") ? Math.round(postcodeCount / POSTCODES_PER_PRACTICE) : 0;
}

function generateEntry(faker: Faker, centroid: BundledCentroid, practiceId: string): RegisterEntry {
  const street = faker.helpers.arrayElement(STREETS);
  const name = generateName(faker, centroid.town, street);
  const sector = centroid.code.includes(" ")
    ? centroid.code
    : `${centroid.code} ${faker.number.int(9)}`;
  return {
    practiceId,
    nation: centroid.nation,
    registerIds: [],
    name,
    alternateNames: [],
    addressLines: [`${faker.number.int({ min: 1, max: 180 })} ${street}`, centroid.town],
    postcode: sector + faker.string.fromCharacters(UNUSED_UNIT_LETTERS, 2),
    registerUrl: REGISTER_URL_BY_NATION[centroid.nation],
    websiteUrl: faker.datatype.boolean(0.6) ? `https://example.com/${practiceId}` : null,
    isOpen: true,
  };
}

function generateName({ helpers }: Faker, town: string, street: string): string {
  const suffix = helpers.arrayElement(NAME_SUFFIXES);
  return helpers.weightedArrayElement([
    { weight: 58, value: `${helpers.arrayElement(NAME_STEMS)} ${suffix}` },
    { weight: 15, value: `${street} ${suffix}` },
    { weight: 12, value: `${helpers.arrayElements(SURNAMES, 2).join(" & ")} ${suffix}` },
    { weight: 9, value: `${town} ${suffix}` },
    { weight: 6, value: `${helpers.arrayElement(CHAIN_NAMES)}, ${town}` },
  ]);
}

function generateDetails(faker: Faker, entry: RegisterEntry): PracticeDetails {
  const details: PracticeDetails = {};
  if (faker.datatype.boolean(0.92)) {
    const mailbox = `${entry.name} ${entry.postcode}`.toLowerCase().replace(/[^a-z0-9]+/g, "-");
    details.bookingEmail = { address: `${mailbox}@example.com`, expiresOn: null };
  }
  if (faker.datatype.boolean(0.92)) {
    details.hours = parseWeeklyHours(faker.helpers.arrayElement(WEEKLY_HOURS));
  }
  if (faker.datatype.boolean(0.92)) {
    // The list runs from the commonest treatment to the rarest.
    details.treatments = treatmentSchema.options.filter((_, index) =>
      faker.datatype.boolean(1 - index / 14),
    );
  }
  if (faker.datatype.boolean(0.9)) {
    details.googleRating = faker.number.int({ min: 36, max: 50 }) / 10;
    details.ratingCount = faker.number.int({ min: 4, max: 480 });
  }
  if (faker.datatype.boolean(0.7)) {
    const confirmedOn = faker.date.recent({ days: 90 }).toISOString().slice(0, "YYYY-MM-DD".length);
    const isAccepting = faker.datatype.boolean(0.45);
    details.nhsAdults = { isAccepting, confirmedOn };
    details.nhsChildren = { isAccepting: isAccepting || faker.datatype.boolean(0.4), confirmedOn };
  }
  return details;
}
