import supertest from "supertest";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { findFreePort } from "../../dev/serverProcess.ts";
import { createApp } from "../../src/app.ts";
import { createServerPool } from "../../src/db/database.ts";
import { startServer, type ServerOptions } from "../../src/startServer.ts";
import { createProcessingReport, waitForReport } from "../support/reports.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";

const server = await startTestServer();

async function startRole(role: ServerOptions["role"]) {
  const { dependencies } = server;
  const address = { host: "127.0.0.1", port: await findFreePort() };
  const loadReportGenerator = vi.fn(async () => dependencies.reportGenerator);
  const pool = createServerPool(server.databaseUrl, dependencies.logger);
  const app = createApp(dependencies);
  onTestFinished(
    await startServer({ ...address, dependencies, loadReportGenerator, pool, app, role }),
  );
  return { api: supertest(`http://127.0.0.1:${address.port}`), loadReportGenerator };
}

describe('PROCESS_ROLE "http"', () => {
  it("serves the API without loading the report generator", async () => {
    const { api, loadReportGenerator } = await startRole("http");

    await api.get("/health").expect(204);

    expect(loadReportGenerator).not.toHaveBeenCalled();
  });
});

describe('PROCESS_ROLE "jobs"', () => {
  it("opens no port", async () => {
    const { api } = await startRole("jobs");

    await expect(api.get("/health")).rejects.toThrow("ECONNREFUSED");
  });

  it("runs the jobs that another process enqueues", async () => {
    await startRole("jobs");
    const user = await createTestUser(server);

    const { id } = await createProcessingReport(user);

    expect((await waitForReport(user, id)).status).toBe("ready");
  });
});
