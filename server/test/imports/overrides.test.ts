import { beforeEach, expect, it } from "vitest";
import {
  buildAcceptanceFile,
  buildCqcFile,
  buildDentistsFile,
  buildOverridesFile,
  CQC_ID,
} from "./fixtures.ts";
import { createImportHarness, CURRENT_DATE } from "./importHarness.ts";

const { importFiles, listOpenPractices } = await createImportHarness();

function importOverrides(...rows: Record<string, string>[]) {
  return importFiles("practice-overrides", buildOverridesFile(rows));
}

// One practice, listed as 1-101 and 1-102, with the NHS email park@example.com.
beforeEach(async () => {
  await importFiles("cqc", buildCqcFile([{}, {}]));
  await importFiles("nhs-website", buildDentistsFile(), { sourceDate: CURRENT_DATE });
});

it("sets every documented column", async () => {
  await importOverrides({
    booking_email: "desk@example.com",
    hours: "Sat 09:00-13:00",
    treatments: "whitening; Check ups",
    nhs_accepting_adults: "No",
    nhs_accepting_children: "TRUE",
    nhs_confirmed_on: "2026-12-01",
    google_rating: "4,6",
    rating_count: "1,212",
    notes: "Confirmed by the manager",
  });

  expect(await listOpenPractices()).toMatchObject([
    {
      bookingEmail: "desk@example.com",
      bookingEmailExpiresOn: null,
      hours: [{ day: 6, open: "09:00", close: "13:00" }],
      treatments: ["Check-ups", "Whitening"],
      nhsAcceptingAdults: false,
      nhsAcceptingChildren: true,
      nhsAdultsConfirmedOn: "2026-12-01",
      googleRating: 4.6,
      ratingCount: 1212,
    },
  ]);
});

it("reads treatments written one to a line", async () => {
  await importOverrides({ treatments: "Checkups\nCrowns & Bridges\nimplant" });

  expect(await listOpenPractices()).toMatchObject([
    { treatments: ["Check-ups", "Crowns and bridges", "Implants"] },
  ]);
});

it("accepts any register id of a merged practice", async () => {
  await importOverrides({ practice_id: "1-102", google_rating: "4" });

  expect(await listOpenPractices()).toMatchObject([{ id: "1-101", googleRating: 4 }]);
});

it.each([
  ["1-101", "1-102"],
  ["1-102", "1-101"],
])("replaces an override under id %s by a later one under id %s", async (earlierId, laterId) => {
  await importOverrides({ practice_id: earlierId, booking_email: "old@example.com" });

  await importOverrides({ practice_id: laterId, booking_email: "new@example.com" });

  expect(await listOpenPractices()).toMatchObject([{ bookingEmail: "new@example.com" }]);
});

it("ignores the letter case of an id", async () => {
  await importFiles("cqc", buildCqcFile([{ [CQC_ID]: "RA90J", Name: "Willow Dental" }]));

  await importOverrides({ practice_id: "Ra90j", google_rating: "4" });

  expect(await listOpenPractices()).toMatchObject([{ id: "RA90J", googleRating: 4 }]);
});

it('removes the value of another source for "none"', async () => {
  await importOverrides({ booking_email: "none" });

  expect(await listOpenPractices()).toMatchObject([{ bookingEmail: null }]);
});

it("withdraws an earlier override for an empty cell", async () => {
  await importOverrides({ booking_email: "desk@example.com" });

  await importOverrides({ booking_email: "" });

  expect(await listOpenPractices()).toMatchObject([{ bookingEmail: "park@example.com" }]);
});

it("keeps an earlier override whose column the file lacks", async () => {
  await importOverrides({ booking_email: "desk@example.com" });

  await importOverrides({ google_rating: "4" });

  expect(await listOpenPractices()).toMatchObject([{ bookingEmail: "desk@example.com" }]);
});

it("makes a referral-only practice matchable when it accepts patients", async () => {
  const acceptance = buildAcceptanceFile([{ status: "referral_only" }]);
  await importFiles("nhs-website", acceptance, { sourceDate: CURRENT_DATE });

  await importOverrides({ nhs_accepting_adults: "yes" });

  expect(await listOpenPractices()).toMatchObject([{ isReferralOnly: false }]);
});

it("reports an unknown practice id", async () => {
  const { summary } = await importOverrides({ practice_id: "1-999", google_rating: "4" });

  expect(summary).toMatch(/Skipped 1: unknown practice id.*\n {2}1-999/);
});

it.each([
  ["booking_email", "a@example.com, b@example.com"],
  ["booking_email", "a@example.com\nBcc: b@example.com"],
  ["hours", "Mon 17:00-09:00"],
  ["treatments", "Whitning"],
  ["nhs_accepting_adults", "maybe"],
  ["google_rating", "46"],
  ["rating_count", "2.5"],
])("skips a row whose %s is %j, and names the cell", async (column, value) => {
  const { summary, updatedCount } = await importOverrides(
    { [column]: value },
    { practice_id: "1-102", [column]: "" },
  );

  expect(summary).toContain(`row 2: ${column} must be`);
  expect(updatedCount).toBe(0);
});

it("rejects a misspelt heading", async () => {
  await expect(importOverrides({ boking_email: "desk@example.com" })).rejects.toThrow(
    "has the unknown column boking_email",
  );
});

it("rejects a file that has ids and no column to import", async () => {
  await expect(importOverrides({ name: "Park Dental" })).rejects.toThrow("no column to import");
});

it("rejects two different rows for one practice", async () => {
  await expect(importOverrides({ google_rating: "4" }, { google_rating: "5" })).rejects.toThrow(
    "row 3 repeats practice_id 1-101",
  );
});
