import { describe, expect, it } from "vitest";
import { getUser } from "../../src/features/account/queries.ts";
import { DAY_MS } from "../../src/time/durations.ts";
import { expectProblem } from "../support/problems.ts";
import {
  createProcessingReport,
  createReadyReport,
  createReport,
  fetchReport,
  listPhotoFiles,
  startReport,
  uploadPhotos,
} from "../support/reports.ts";
import { TEST_START_TIME } from "../support/TestClock.ts";
import { startTestServer } from "../support/testServer.ts";
import {
  createTestUser,
  fetchAccount,
  MINOR_DATE_OF_BIRTH,
  updateProfile,
} from "../support/users.ts";

const server = await startTestServer();

describe("PUT /account/profile", () => {
  it("completes the profile", async () => {
    const user = await createTestUser(server);

    expect(await fetchAccount(user)).toMatchObject({ ...user.profile, isProfileComplete: true });
  });

  it("returns a date of birth in summer time unchanged", async () => {
    const user = await createTestUser(server, { dateOfBirth: "1975-05-11" });

    expect((await fetchAccount(user)).dateOfBirth).toBe("1975-05-11");
  });

  it("trims the name and the email", async () => {
    const user = await createTestUser(server, { displayName: " Siân ", email: " s@example.com " });

    expect(await fetchAccount(user)).toMatchObject({ displayName: "Siân", email: "s@example.com" });
  });

  it.each([
    [{ displayName: " " }, "invalid_request"],
    [{ displayName: "a".repeat(101) }, "invalid_request"],
    [{ displayName: "Sam\r\nBcc: other@example.com" }, "invalid_request"],
    [{ displayName: "Sam\u2028Taylor" }, "invalid_request"],
    [{ displayName: "Sam\0" }, "invalid_request"],
    [{ email: "sam" }, "invalid_request"],
    [{ email: "sam@example.com, other@example.com" }, "invalid_request"],
    [{ email: "x1@PrivateRelay.AppleID.com" }, "relay_email"],
    [{ email: "x1@private.icloud.com" }, "relay_email"],
    [{ dateOfBirth: "2001-02-29" }, "invalid_request"],
    [{ dateOfBirth: "2027-01-16" }, "invalid_date_of_birth"],
    [{ dateOfBirth: "1899-12-31" }, "invalid_date_of_birth"],
  ] as const)("refuses %j with %s", async (changes, expectedCode) => {
    const user = await createTestUser(server);

    await expectProblem(updateProfile(user, changes), 400, expectedCode);
  });
});

describe("isMinor", () => {
  it("turns false at UK midnight on the 18th birthday", async () => {
    server.clock.setTime("2027-06-09T22:59:59Z");
    const user = await createTestUser(server, { dateOfBirth: "2009-06-10" });
    expect(user.isMinor).toBe(true);

    server.clock.setTime("2027-06-09T23:00:00Z");

    expect((await fetchAccount(user)).isMinor).toBe(false);
  });
});

describe("a date of birth edit", () => {
  it("discards a draft and its photos when the user becomes a minor", async () => {
    const user = await createTestUser(server);
    const draft = await createReport(user);
    await uploadPhotos(user, draft.id, ["front"]);

    await updateProfile(user, { dateOfBirth: MINOR_DATE_OF_BIRTH }).expect(200);

    await user.api.get(`/reports/${draft.id}`).expect(404);
    expect(await listPhotoFiles(server, draft.id)).toEqual([]);
  });

  it("discards an answers-only report in progress when the user becomes an adult", async () => {
    const user = await createTestUser(server, { dateOfBirth: MINOR_DATE_OF_BIRTH });
    const report = await createProcessingReport(user);

    await updateProfile(user, { dateOfBirth: "1990-05-11" }).expect(200);

    await user.api.get(`/reports/${report.id}`).expect(404);
  });

  it("keeps a draft when the age group is unchanged", async () => {
    const user = await createTestUser(server);
    const draft = await uploadPhotos(user, (await createReport(user)).id, ["front"]);

    await updateProfile(user, { dateOfBirth: "1980-01-01" }).expect(200);

    expect(await fetchReport(user, draft.id)).toEqual(draft);
  });

  it("leaves a ready report unchanged", async () => {
    const user = await createTestUser(server);
    const report = await createReadyReport(server, user);

    await updateProfile(user, { dateOfBirth: MINOR_DATE_OF_BIRTH }).expect(200);

    expect(await fetchReport(user, report.id)).toEqual(report);
  });
});

describe("health data consent", () => {
  it("keeps the time at which it was first given", async () => {
    const user = await createTestUser(server);
    server.clock.advanceTime(DAY_MS);

    await updateProfile(user, { displayName: "Sam Smith" }).expect(200);

    const { healthDataConsentAt } = await getUser(server.db, user.id);
    expect(healthDataConsentAt).toEqual(new Date(TEST_START_TIME));
  });

  it("deletes all photos when withdrawn", async () => {
    const user = await createTestUser(server);
    const report = await createReadyReport(server, user);

    await updateProfile(user, { hasHealthDataConsent: false }).expect(200);

    expect(await listPhotoFiles(server, report.id)).toEqual([]);
  });

  it("blocks reports when withdrawn", async () => {
    const user = await createTestUser(server);
    const draft = await createReport(user);

    await updateProfile(user, { hasHealthDataConsent: false }).expect(200);

    await expectProblem(startReport(user, draft), 403, "consent_required");
  });
});
