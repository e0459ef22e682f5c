import { hash } from "node:crypto";
import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/time/durations.ts";
import { expectProblem } from "../support/problems.ts";
import { startTestServer } from "../support/testServer.ts";
import { signInTestUser } from "../support/users.ts";

const server = await startTestServer();

describe("a session token", () => {
  it("is stored only as its SHA-256", async () => {
    const user = await signInTestUser(server);

    const sessions = await server.db
      .selectFrom("sessions")
      .select("tokenHash")
      .where("userId", "=", user.id)
      .execute();

    expect(sessions).toEqual([{ tokenHash: hash("sha256", user.sessionToken) }]);
  });

  it("expires after 90 days without use", async () => {
    const user = await signInTestUser(server);

    server.clock.advanceTime(90 * DAY_MS);

    await expectProblem(user.api.get("/account"), 401, "invalid_session");
  });

  it("stays valid past 90 days while it is used", async () => {
    const user = await signInTestUser(server);
    server.clock.advanceTime(89 * DAY_MS);
    await user.api.get("/account").expect(200);

    server.clock.advanceTime(89 * DAY_MS);

    await user.api.get("/account").expect(200);
  });
});

describe("DELETE /auth/session", () => {
  it("revokes the token", async () => {
    const user = await signInTestUser(server);

    await user.api.delete("/auth/session").expect(204);

    await expectProblem(user.api.get("/account"), 401, "invalid_session");
  });

  it("keeps the user's other sessions", async () => {
    const firstDevice = await signInTestUser(server);
    const secondDevice = await signInTestUser(server, firstDevice.subject);

    await firstDevice.api.delete("/auth/session").expect(204);

    await secondDevice.api.get("/account").expect(200);
  });
});
