import { beforeEach, expect, it } from "vitest";
import { buildAcceptanceFile, buildCqcFile, buildDentistsFile } from "./fixtures.ts";
import { createImportHarness, CURRENT_DATE } from "./importHarness.ts";

const { importFiles, listOpenPractices } = await createImportHarness();

function buildResponse(overrides = {}) {
  const hours = { OpeningTime: "08:30", ClosingTime: "19:00", OpeningTimeType: "General" };
  const organisation = {
    ODSCode: "V000007",
    OrganisationName: "Park Dental",
    OrganisationTypeId: "DEN",
    Address1: "12 Mill Row",
    Address2: null,
    City: "Leeds",
    Postcode: "LS1 4AP",
    Services: [{ ServiceName: "Braces and other orthodontic treatment " }],
    Contacts: [
      { ContactType: "Primary", ContactMethodType: "Telephone", ContactValue: "01134960000" },
      { ContactType: "Primary", ContactMethodType: "Email", ContactValue: "Desk@example.com" },
    ],
    OpeningTimes: [
      { ...hours, Weekday: "Monday", IsOpen: true },
      { ...hours, Weekday: "Sunday", IsOpen: false },
    ],
    AcceptingPatients: {
      Dentist: [
        { Id: 1, AcceptingPatients: true },
        { Id: 3, AcceptingPatients: null },
      ],
    },
    LastUpdatedDates: { DentistsAcceptingPatients: "2026-05-31T23:30:00Z" },
    ...overrides,
  };
  return JSON.stringify({ value: [organisation] });
}

function importResponse(response: string, sourceDate = CURRENT_DATE) {
  return importFiles("nhs-service-search", response, { sourceDate, extension: ".json" });
}

beforeEach(async () => {
  await importFiles("cqc", buildCqcFile());
});

it("stores a dentist's email, hours, treatments and acceptance", async () => {
  await importResponse(buildResponse());

  expect(await listOpenPractices()).toMatchObject([
    {
      bookingEmail: "desk@example.com",
      hours: [{ day: 1, open: "08:30", close: "19:00" }],
      treatments: ["Braces and aligners"],
      nhsAcceptingAdults: true,
      nhsAdultsConfirmedOn: "2026-06-01",
      nhsAcceptingChildren: null,
    },
  ]);
});

it("takes no email from a response over a year old", async () => {
  await importResponse(buildResponse(), "2025-06-01");

  expect(await listOpenPractices()).toMatchObject([{ bookingEmail: null }]);
});

it("keeps the organisations of an earlier page", async () => {
  await importResponse(buildResponse());

  await importResponse(buildResponse({ ODSCode: "V000008", Postcode: "LS1 4BB" }));

  expect(await listOpenPractices()).toMatchObject([{ bookingEmail: "desk@example.com" }]);
});

it("keeps its email when an older website file is imported later", async () => {
  await importResponse(buildResponse());

  await importFiles("nhs-website", buildDentistsFile(), { sourceDate: "2026-09-01" });

  expect(await listOpenPractices()).toMatchObject([{ bookingEmail: "desk@example.com" }]);
});

it("yields to an acceptance that the practice confirmed later", async () => {
  await importFiles("nhs-website", buildAcceptanceFile(), { sourceDate: "2026-09-01" });

  await importResponse(buildResponse());

  expect(await listOpenPractices()).toMatchObject([
    { nhsAcceptingAdults: false, nhsAdultsConfirmedOn: "2026-07-13" },
  ]);
});

it.each([
  ["is empty", "", "is empty"],
  ["is truncated", buildResponse().slice(0, -10), "its JSON is truncated or malformed"],
  ["is other JSON", '{"error": "Unauthorized"}', "is not an NHS Service Search response: value"],
  ["has no dentist", buildResponse({ OrganisationTypeId: "OPT" }), "Skipped 1: not a dentist"],
])("rejects a file that %s", async (_, response, expectedMessage) => {
  await expect(importResponse(response)).rejects.toThrow(expectedMessage);
});
