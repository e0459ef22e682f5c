import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/time/durations.ts";
import { runMaintenanceJob } from "../support/jobs.ts";
import { createReport } from "../support/reports.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";

const server = await startTestServer();

function listUserRows(table: "sessions" | "dailyUsage", userId: string) {
  return server.db.selectFrom(table).selectAll().where("userId", "=", userId).execute();
}

describe("the maintenance job", () => {
  it.each([
    ["sessions", 90],
    ["dailyUsage", 1],
  ] as const)("deletes only the %s rows that are %i days old", async (table, ageDays) => {
    const earlierUser = await createTestUser(server);
    await createReport(earlierUser);
    server.clock.advanceTime(ageDays * DAY_MS);
    const currentUser = await createTestUser(server);
    await createReport(currentUser);

    await runMaintenanceJob(server);

    expect(await listUserRows(table, earlierUser.id)).toHaveLength(0);
    expect(await listUserRows(table, currentUser.id)).toHaveLength(1);
  });

  it("deletes only the nonces of expired tokens", async () => {
    await server.db.deleteFrom("usedNonces").execute();
    await server.db
      .insertInto("usedNonces")
      .values([
        { nonceHash: "expired", expiresAt: new Date("2027-01-15T11:59:00Z") },
        { nonceHash: "current", expiresAt: new Date("2027-01-15T12:01:00Z") },
      ])
      .execute();

    await runMaintenanceJob(server);

    const nonces = await server.db.selectFrom("usedNonces").select("nonceHash").execute();
    expect(nonces).toEqual([{ nonceHash: "current" }]);
  });
});
