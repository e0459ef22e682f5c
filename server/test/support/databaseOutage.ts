import { replaceDatabaseName } from "../../dev/databaseAdmin.ts";
import { connectClient } from "../../src/db/database.ts";
import type { TestServer } from "./testServer.ts";

/** Acts as a PostgreSQL restart for the test's database: ends its connections and refuses new ones. */
export async function runDuringDatabaseOutage(
  { databaseUrl }: TestServer,
  operation: () => Promise<unknown>,
) {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const adminClient = await connectClient(replaceDatabaseName(databaseUrl, "postgres"));
  try {
    await adminClient.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
    await adminClient.query(
      "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity WHERE datname = $1",
      [databaseName],
    );
    await operation();
  } finally {
    await adminClient.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);
    await adminClient.end();
  }
}
