import { beforeEach, describe, expect, it } from "vitest";
import { insertReadyReport } from "../../dev/insertReadyReport.ts";
import { matchListSchema } from "../../src/features/matches/schemas.ts";
import { savePlaces } from "../../src/features/places/savePlaces.ts";
import { createTestPractice } from "../support/practices.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser, MINOR_DATE_OF_BIRTH } from "../support/users.ts";

const server = await startTestServer();
const { db, clock } = server;

const LEEDS = { label: "Leeds, West Yorkshire", lat: 53.797, lng: -1.547 };
const CRITERIA = { placeId: "leeds", priority: "nhs" };

await createTestPractice(db, {
  id: "adults",
  nhsAcceptingAdults: true,
  nhsAcceptingChildren: false,
});
await createTestPractice(db, {
  id: "children",
  nhsAcceptingAdults: false,
  nhsAcceptingChildren: true,
});
await createTestPractice(db, { id: "unknown" });

beforeEach(async () => {
  const town = {
    ...LEEDS,
    id: "leeds",
    name: "Leeds",
    alternateNames: [],
    areas: [],
    population: 1,
  };
  await savePlaces(db, "bundled", [town]);
});

async function createUserWithReport(profile = {}) {
  const { id, api } = await createTestUser(server, profile);
  const reportId = await insertReadyReport(db, id, { readyAt: clock.now() });
  return {
    reportId,
    putCriteria: (criteria: object, targetId = reportId) =>
      api.put(`/reports/${targetId}/match-criteria`).send(criteria),
    getMatches: (targetId = reportId) => api.get("/matches").query({ reportId: targetId }),
  };
}

describe("PUT /reports/:id/match-criteria", () => {
  it("returns the confirmed location and priority", async () => {
    const user = await createUserWithReport();

    const { body } = await user.putCriteria(CRITERIA).expect(200);

    expect(body).toEqual({
      location: { ...LEEDS, placeId: "leeds", confirmedAt: clock.now().toISOString() },
      priority: "nhs",
    });
  });

  it("replaces the earlier criteria", async () => {
    const user = await createUserWithReport();
    await user
      .putCriteria({ ...CRITERIA, priority: "treatment", treatment: "Implants" })
      .expect(200);

    await user.putCriteria({ ...CRITERIA, priority: "rating", treatment: "Implants" }).expect(200);

    const { body } = await user.getMatches().expect(200);
    expect(body.priority).toBe("rating");
    expect(body).not.toHaveProperty("treatment");
  });

  it.each([
    [400, "the treatment priority without a treatment", { priority: "treatment" }],
    [404, "an unknown place", { placeId: "atlantis" }],
    [404, "an unknown postcode", { placeId: "postcode:ZZ9 9ZZ" }],
  ])("returns %i for %s", async (expectedStatus, _, overrides) => {
    const user = await createUserWithReport();

    await user.putCriteria({ ...CRITERIA, ...overrides }).expect(expectedStatus);
  });

  it("returns 404 for another user's report", async () => {
    const [owner, otherUser] = [await createUserWithReport(), await createUserWithReport()];

    await otherUser.putCriteria(CRITERIA, owner.reportId).expect(404);
  });
});

describe("GET /matches", () => {
  it.each([
    ["an adult", {}, ["adults", "unknown", "children"]],
    ["an under-18", { dateOfBirth: MINOR_DATE_OF_BIRTH }, ["children", "unknown", "adults"]],
  ])("ranks by the NHS status for %s", async (_, profile, expectedIds) => {
    const user = await createUserWithReport(profile);
    await user.putCriteria(CRITERIA).expect(200);

    const { body } = await user.getMatches().expect(200);

    const { matches } = matchListSchema.parse(body);
    expect(matches.map((match) => match.practice.id)).toEqual(expectedIds);
  });

  it("keeps the confirmed location after the gazetteer drops the place", async () => {
    const user = await createUserWithReport();
    await user.putCriteria(CRITERIA).expect(200);
    await savePlaces(db, "bundled", []);

    const { body } = await user.getMatches().expect(200);

    expect(body.location).toMatchObject(LEEDS);
  });

  it("returns 409 before criteria are confirmed", async () => {
    const user = await createUserWithReport();

    const { body } = await user.getMatches().expect(409);

    expect(body.code).toBe("match_criteria_missing");
  });

  it("returns 404 for another user's report", async () => {
    const [owner, otherUser] = [await createUserWithReport(), await createUserWithReport()];
    await owner.putCriteria(CRITERIA).expect(200);

    await otherUser.getMatches(owner.reportId).expect(404);
  });
});
