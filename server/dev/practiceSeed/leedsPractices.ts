import { parseWeeklyHours } from "../../src/features/imports/overrides/parseWeeklyHours.ts";
import { REGISTER_URL_BY_NATION } from "../../src/features/imports/registers/registerUrls.ts";
import type { PracticeDetails } from "../../src/features/practices/practiceDetails.ts";
import { addDuration, DAY_MS } from "../../src/time/durations.ts";
import { getUkDate } from "../../src/time/ukCalendar.ts";
import type { FictionalPractice } from "./generatePractices.ts";

/** Returns a practice in central Leeds for each state that the app shows. Its id names the state. */
export function buildLeedsPractices(now: Date): FictionalPractice[] {
  const confirmedOn = getUkDate(addDuration(now, -12 * DAY_MS));
  const accepting = { isAccepting: true, confirmedOn };
  const notAccepting = { isAccepting: false, confirmedOn };

  function buildPractice(
    state: string,
    [name, street, postcode]: [string, string, string],
    details: PracticeDetails,
  ): FictionalPractice {
    return {
      entry: {
        practiceId: `dev-leeds-${state}`,
        nation: "england",
        registerIds: [],
        name,
        alternateNames: [],
        addressLines: [...street.split(", "), "Leeds"],
        postcode,
        registerUrl: REGISTER_URL_BY_NATION.england,
        websiteUrl: state === "register-only" ? null : `https://example.com/leeds-${state}`,
        isOpen: true,
      },
      details: {
        bookingEmail: {
          address: `${name.toLowerCase().replace(/[^a-z]+/g, "-")}@example.com`,
          expiresOn: null,
        },
        hours: parseWeeklyHours("Mon-Thu 08:30-18:00; Fri 08:30-16:30; Sat 09:00-13:00"),
        treatments: ["Check-ups", "Hygienist", "Fillings", "Root canal", "Implants", "Whitening"],
        nhsAdults: accepting,
        nhsChildren: accepting,
        ...details,
      },
    };
  }

  return [
    buildPractice("complete", ["Park Dental", "12 Park Row", "LS1 6CK"], {
      googleRating: 4.6,
      ratingCount: 212,
    }),
    buildPractice("split-hours", ["Aire Street Dental Care", "41 Aire Street", "LS1 4MV"], {
      hours: parseWeeklyHours("Mon-Fri 08:30-13:00, 14:00-17:30; Sat 09:00-12:00, 13:00-15:00"),
      googleRating: 4.8,
      ratingCount: 1342,
    }),
    buildPractice("children-only", ["Little Owl Family Dentistry", "7 East Parade", "LS1 5KV"], {
      nhsAdults: notAccepting,
      googleRating: 4.9,
      ratingCount: 87,
    }),
    buildPractice("no-hours", ["Cloth Hall Dental Surgery", "3 Crown Street", "LS2 7CM"], {
      hours: [],
      googleRating: 4.2,
      ratingCount: 58,
    }),
    buildPractice("no-rating", ["Harper & Shah Dental Studio", "88 Park Lane", "LS1 2VC"], {}),
    buildPractice("no-email", ["Arcade Dental Practice", "19 Albion Street", "LS2 8KC"], {
      bookingEmail: null,
      nhsAdults: notAccepting,
      nhsChildren: notAccepting,
      googleRating: 3.9,
      ratingCount: 31,
    }),
    buildPractice("no-treatments", ["St Anne's Dental Clinic", "5 Cookridge Street", "LS1 3MK"], {
      treatments: [],
      googleRating: 5,
      ratingCount: 1,
    }),
    // The sector LS1 0 does not exist, so this practice is located by its district.
    buildPractice("approximate", ["Wharfside Dental", "Unit 2, Canal Wharf", "LS1 0VV"], {
      googleRating: 4.4,
      ratingCount: 96,
    }),
    buildPractice(
      "register-only",
      [
        "Dr Okafor, Dr Whitaker & Associates Dental and Implant Centre",
        "Second Floor, Old Printworks Chambers, 104-108 Burley Street",
        "LS3 1CC",
      ],
      { bookingEmail: null, hours: [], treatments: [], nhsAdults: null, nhsChildren: null },
    ),
  ];
}
