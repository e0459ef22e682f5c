import { range } from "es-toolkit";
import type { Response } from "supertest";
import { describe, expect, it } from "vitest";
import { postBooking } from "../support/bookings.ts";
import { sendInParallel } from "../support/concurrency.ts";
import { createTestPractice } from "../support/practices.ts";
import { expectProblem } from "../support/problems.ts";
import { createQuestionnaire, startReport } from "../support/reports.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser, type TestUser } from "../support/users.ts";

const server = await startTestServer();

const REQUESTS_BY_LIMIT_NAME: Record<string, (user: TestUser) => Promise<Response>> = {
  reportDrafts: async (user) =>
    startReport(user, { questionnaireId: await createQuestionnaire(user), mode: "photo" }),
  bookingRequests: async (user) => postBooking(user, (await createTestPractice(server.db)).id),
  supportMessages: (user) => user.api.post("/feedback").send({ kind: "feedback", body: "Hello" }),
};

describe.each(Object.entries(REQUESTS_BY_LIMIT_NAME))("the %s limit", (limitName, sendRequest) => {
  async function createUserAtLimit() {
    const user = await createTestUser(server);
    await Promise.all(range(10).map(() => sendRequest(user)));
    return user;
  }

  it("admits 10 of 50 parallel requests", async () => {
    const user = await createTestUser(server);

    const responses = await sendInParallel(() => sendRequest(user));

    expect(responses.filter(({ ok }) => ok)).toHaveLength(10);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(40);
  });

  it("is named in the refusal", async () => {
    const user = await createUserAtLimit();

    const { detail } = await expectProblem(sendRequest(user), 429, "daily_limit_reached");

    expect(detail).toBe(`${limitName} is limited to 10 a day`);
  });

  it("resets at UK midnight", async () => {
    server.clock.setTime("2027-06-09T22:59:59Z");
    const user = await createUserAtLimit();

    server.clock.setTime("2027-06-09T23:00:00Z");

    expect((await sendRequest(user)).ok).toBe(true);
  });
});
