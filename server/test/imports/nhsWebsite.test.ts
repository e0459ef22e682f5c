import { describe, expect, it } from "vitest";
import {
  buildAcceptanceFile,
  buildCqcFile,
  buildDentistsFile,
  buildOpeningTimesFile,
} from "./fixtures.ts";
import { createImportHarness, CURRENT_DATE } from "./importHarness.ts";

const { importFiles, listOpenPractices } = await createImportHarness();

/** Imports the register, then `files`, and returns the summary and the open practices. */
async function importNhsFiles(
  files: string | string[],
  { cqcRows = [{}], sourceDate = CURRENT_DATE } = {},
) {
  await importFiles("cqc", buildCqcFile(cqcRows));
  const { summary } = await importFiles("nhs-website", files, { sourceDate });
  return { summary, practices: await listOpenPractices() };
}

describe("the source date", () => {
  it("lets an email from a file exactly a year old be used until that day ends", async () => {
    const { practices } = await importNhsFiles(buildDentistsFile(), { sourceDate: "2026-01-15" });

    expect(practices).toMatchObject([
      { bookingEmail: "park@example.com", bookingEmailExpiresOn: CURRENT_DATE },
    ]);
  });

  it("excludes the email, but not the hours, of an older file", async () => {
    const files = [buildDentistsFile(), buildOpeningTimesFile()];

    const { practices } = await importNhsFiles(files, { sourceDate: "2026-01-14" });

    expect(practices).toMatchObject([{ bookingEmail: null, hours: [{ day: 1 }] }]);
  });

  it.each([
    [undefined, "pass the date"],
    ["2027-01-16", "is in the future"],
  ])("is rejected when it is %s", async (sourceDate, expectedMessage) => {
    await expect(importFiles("nhs-website", buildDentistsFile(), { sourceDate })).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe("the join", () => {
  const NEIGHBOUR = { Name: "Willow Dental", Address: "40 Mill Row,Leeds" };

  it.each([
    ["name", { OrganisationName: "THE PARK DENTAL LTD", Address1: "Mill House" }],
    ["similar name", { OrganisationName: "Park Dental Surgery, Leeds", Address1: "Mill Row" }],
    ["address", { OrganisationName: "Mr A Reid" }],
  ])("finds the practice by postcode and %s", async (_, row) => {
    const { practices } = await importNhsFiles(buildDentistsFile([row]), {
      cqcRows: [{}, NEIGHBOUR],
    });

    expect(practices.map((practice) => practice.bookingEmail)).toEqual(["park@example.com", null]);
  });

  it.each([
    ["another postcode", { Postcode: "LS1 4BB" }],
    ["only the postcode in common", { OrganisationName: "Cedar Dental", Address1: "90 Mill Row" }],
    [
      "only the street's name in common",
      { OrganisationName: "Mill Row Dental", Address1: "Mill Row" },
    ],
    ["a specialty that the practice lacks", { OrganisationName: "Park Orthodontics" }],
    ["the building next door", { OrganisationName: "Mr A Reid", Address1: "12a Mill Row" }],
  ])("skips an organisation with %s", async (_, row) => {
    const { practices, summary } = await importNhsFiles(buildDentistsFile([row]));

    expect(summary).toContain("Skipped 1: no registered practice");
    expect(practices).toMatchObject([{ bookingEmail: null }]);
  });

  it.each([
    [
      "two practices share its address",
      [{ OrganisationName: "Mr A Reid" }],
      { Name: "Willow Dental" },
    ],
    ["its name and address point to different practices", [{ Address1: "40 Mill Row" }], NEIGHBOUR],
    ["two organisations match one practice", [{}, { OrganisationCode: "V000008" }], NEIGHBOUR],
  ])("counts a join as ambiguous when %s", async (_, rows, otherPractice) => {
    const { practices, summary } = await importNhsFiles(buildDentistsFile(rows), {
      cqcRows: [{}, otherPractice],
    });

    expect(summary).toContain(`Skipped ${rows.length}: ambiguous join`);
    expect(practices.map((practice) => practice.bookingEmail)).toEqual([null, null]);
  });

  it("skips an organisation that shares only a specialty with the practice", async () => {
    const { summary } = await importNhsFiles(buildAcceptanceFile([{ name: "Reid Orthodontics" }]), {
      cqcRows: [{ Name: "Leeds Orthodontics" }],
    });

    expect(summary).toContain("Skipped 1: no registered practice");
  });

  it("is undone when the next edition drops the organisation", async () => {
    await importNhsFiles(buildDentistsFile());

    const otherOrganisation = { OrganisationCode: "V000008", Postcode: "LS1 4BB" };
    const { practices } = await importNhsFiles(buildDentistsFile([otherOrganisation]));

    expect(practices).toMatchObject([{ bookingEmail: null }]);
  });
});

describe("opening times", () => {
  it("keeps a split day, merges overlaps, and ignores holiday hours", async () => {
    const times = buildOpeningTimesFile([
      { Times: "14:00-17:30" },
      { Times: "09:00-13:00" },
      { Times: "12:00-13:00" },
      { WeekDay: "Sunday", Times: "18:00-00:00" },
      { WeekDay: "Tuesday", OpeningTimeType: "Additional" },
    ]);

    const { practices } = await importNhsFiles([times, buildDentistsFile()]);

    expect(practices[0].hours).toEqual([
      { day: 0, open: "18:00", close: "24:00" },
      { day: 1, open: "09:00", close: "13:00" },
      { day: 1, open: "14:00", close: "17:30" },
    ]);
  });

  it("are rolled back when another file of the import is faulty", async () => {
    await importNhsFiles(buildDentistsFile());
    const files = [buildOpeningTimesFile(), buildAcceptanceFile().slice(0, -20)];

    await expect(importNhsFiles(files)).rejects.toThrow("truncated");

    expect((await importNhsFiles(buildDentistsFile())).practices).toMatchObject([{ hours: [] }]);
  });
});

describe("acceptance", () => {
  it.each([
    [
      "accepting",
      {
        nhsAcceptingAdults: false,
        nhsAcceptingChildren: true,
        nhsChildrenConfirmedOn: "2026-07-13",
      },
    ],
    ["not_accepting", { nhsAcceptingAdults: false, nhsAcceptingChildren: false }],
    ["not_confirmed", { nhsAcceptingAdults: null, nhsAdultsConfirmedOn: null }],
    ["referral_only", { nhsAcceptingAdults: null, isReferralOnly: true }],
  ])("stores the status %s", async (status, expected) => {
    const { practices } = await importNhsFiles(buildAcceptanceFile([{ status }]));

    expect(practices).toMatchObject([expected]);
  });

  it("prefers a practice's general contract to its referral contract", async () => {
    const file = buildAcceptanceFile([{ nhs_code: "V000008", status: "referral_only" }, {}]);

    const { practices } = await importNhsFiles(file);

    expect(practices).toMatchObject([{ isReferralOnly: false, nhsAcceptingChildren: true }]);
  });

  it("does not mark a practice for a referral service at its address", async () => {
    const { practices } = await importNhsFiles([
      buildDentistsFile([{ OrganisationName: "Reid Solutions" }]),
      buildAcceptanceFile([{ name: "Reid Solutions", status: "referral_only" }]),
    ]);

    expect(practices).toMatchObject([{ isReferralOnly: false, bookingEmail: null }]);
  });
});
