import pg from "pg";
import { connectClient } from "../src/db/database.ts";

export const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/toothnote";

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runAdminOperation(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runAdminOperation(databaseUrl, async (client, databaseName) => {
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
  });
}

/** Connects to the `postgres` database on the server of `databaseUrl`. */
async function runAdminOperation(
  databaseUrl: string,
  operation: (client: pg.Client, databaseName: string) => Promise<void>,
): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, "postgres"));
  try {
    await operation(client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await client.end();
  }
}
