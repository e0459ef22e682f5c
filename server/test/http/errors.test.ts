import { describe, expect, it, vi } from "vitest";
import { findFreePort } from "../../dev/serverProcess.ts";
import { createDatabase, createPool } from "../../src/db/database.ts";
import { runDuringDatabaseOutage } from "../support/databaseOutage.ts";
import { expectProblem } from "../support/problems.ts";
import { startServerVariant, startTestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";

const server = await startTestServer();

describe("an error response", () => {
  it("is an RFC 9457 problem document", async () => {
    const response = await server.api.get("/unknown");

    expect(response.type).toBe("application/problem+json");
    expect(response.body).toEqual({
      type: "about:blank",
      title: "Not Found",
      status: 404,
      code: "not_found",
      detail: "No route matches the method and path",
    });
  });

  it("hides the message of an unexpected error, which is logged", async () => {
    const user = await createTestUser(server);
    vi.spyOn(server.clock, "now").mockImplementationOnce(() => {
      throw new Error("Injected fault");
    });

    const { detail } = await expectProblem(user.api.get("/account"), 500, "internal_error");

    expect(detail).toBe("The request failed");
    expect(server.logLines.join()).toContain("Injected fault");
  });

  it("is 503 and not 401 when the session cannot be read from PostgreSQL", async () => {
    const databaseUrl = `postgres://127.0.0.1:${await findFreePort()}/toothnote`;
    const db = createDatabase(createPool(databaseUrl, server.dependencies.logger));
    const { api } = await startServerVariant(server, { db });

    const request = api.get("/account").auth("token", { type: "bearer" });

    await expectProblem(request, 503, "database_unavailable");
  });
});

describe("/health", () => {
  it.each(["get", "head"] as const)("answers %s with 204", async (method) => {
    await server.api[method]("/health").expect(204);
  });

  it("returns 503 during a database outage and 204 after it", async () => {
    await runDuringDatabaseOutage(server, () =>
      expectProblem(server.api.get("/health"), 503, "database_unavailable"),
    );

    await server.api.get("/health").expect(204);
  });
});
