import { describe, expect, it, onTestFinished } from "vitest";
import { findFreePort } from "../../dev/serverProcess.ts";
import { assertDatabaseMigrated, migrateDatabase } from "../../src/db/migrateDatabase.ts";
import { createLogger } from "../../src/logger.ts";
import { createTestDatabase } from "../support/testDatabase.ts";

const { pool, databaseUrl } = await createTestDatabase();

async function applyUntilTestEnds(statement: string, undoStatement: string) {
  await pool.query(statement);
  onTestFinished(async () => void (await pool.query(undoStatement)));
}

it("applies no migration twice", async () => {
  const logLines: string[] = [];

  await migrateDatabase(
    databaseUrl,
    createLogger("info", { write: (line) => logLines.push(line) }),
  );

  expect(logLines).toEqual([]);
});

describe("assertDatabaseMigrated", () => {
  it("accepts a database that a later release has migrated further", async () => {
    await applyUntilTestEnds(
      "INSERT INTO migrations (name, run_on) VALUES ('9999_later', now())",
      "DELETE FROM migrations WHERE name = '9999_later'",
    );

    await expect(assertDatabaseMigrated(databaseUrl)).resolves.toBeUndefined();
  });

  it("names a pending migration", async () => {
    await applyUntilTestEnds(
      "UPDATE migrations SET name = 'renamed' WHERE name = '0002_reports'",
      "UPDATE migrations SET name = '0002_reports' WHERE name = 'renamed'",
    );

    await expect(assertDatabaseMigrated(databaseUrl)).rejects.toThrow("migration 0002_reports");
  });

  it("gives the command for a database that was never migrated", async () => {
    await applyUntilTestEnds(
      "ALTER TABLE migrations RENAME TO renamed",
      "ALTER TABLE renamed RENAME TO migrations",
    );

    await expect(assertDatabaseMigrated(databaseUrl)).rejects.toThrow('Run "npm run migrate".');
  });

  it("names an unreachable server without its password", async () => {
    const address = `127.0.0.1:${await findFreePort()}`;

    await expect(assertDatabaseMigrated(`postgres://user:secret@${address}/db`)).rejects.toThrow(
      `Cannot connect to PostgreSQL at ${address} (connect ECONNREFUSED ${address}). ` +
        "Start it or set DATABASE_URL.",
    );
  });
});
