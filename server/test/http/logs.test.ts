import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import { loadBundledGazetteer } from "../../src/features/places/loadBundledGazetteer.ts";
import { createBooking } from "../support/bookings.ts";
import { runQueuedJobs } from "../support/jobs.ts";
import { runDuringSmtpOutage } from "../support/smtp.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";
import { operations } from "./operations.ts";
import { createSampleRequests, sendRequest, TYPED_LOCATION } from "./sampleRequests.ts";

const server = await startTestServer();
await loadBundledGazetteer(server.db);

const PERSONAL_DATA_PATTERNS = {
  emailAddress: /\w@\w/,
  jsonWebToken: /eyJ/,
  oauthField: /sample-(state|code|token)/,
  profile: /Sam Taylor|1990-05-11/,
  answer: /questionId|severe/,
  freeText: /Mornings|My gums/,
  searchText: new RegExp(`${TYPED_LOCATION}|Park.{1,3}Dental`, "i"),
};

function expectNoPersonalDataInLog() {
  const log = server.logLines.join("");
  expect(log).not.toBe("");
  for (const pattern of Object.values(PERSONAL_DATA_PATTERNS)) expect(log).not.toMatch(pattern);
}

it("logs a request by its operationId, status and duration", async () => {
  await server.api.get("/places").query({ q: TYPED_LOCATION }).expect(401);

  expect(JSON.parse(server.logLines.at(-1)!)).toMatchObject({
    operationId: "searchPlaces",
    status: 401,
    durationMs: expect.any(Number),
  });
});

describe("the debug log holds no token or personal data", () => {
  it.each(operations)("after $operationId and its jobs", async (operation) => {
    const { user, getInput } = await createSampleRequests(server);

    await sendRequest(user.api, operation, getInput(operation));
    await runQueuedJobs(server);

    expectNoPersonalDataInLog();
    expect(server.logLines.join("")).not.toContain(user.sessionToken);
  });

  it("after a failed delivery", async () => {
    await createBooking(server, await createTestUser(server));

    await runDuringSmtpOutage(server, () => runQueuedJobs(server));

    expectNoPersonalDataInLog();
  });

  it("after malformed JSON", async () => {
    const user = await createTestUser(server);

    await user.api
      .put("/account/profile")
      .type("json")
      .send('{"email": sam@example.com')
      .expect(400);

    expectNoPersonalDataInLog();
  });

  it.each([
    ["quotes a parameter", sql`SELECT ${"sam@example.com"}::uuid`],
    ["holds a row", sql`INSERT INTO users (email) VALUES (${"sam@example.com"})`],
  ])("after a database error that %s", async (_name, query) => {
    await query
      .execute(server.db)
      .catch((error) => server.dependencies.logger.error({ err: error }, "Query failed"));

    expectNoPersonalDataInLog();
  });
});
