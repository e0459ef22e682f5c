import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import { MINUTE_MS, SECOND_MS } from "../time/durations.ts";
import type { AccountTables } from "./accountTables.ts";
import type { DirectoryTables } from "./directoryTables.ts";
import type { MessageTables } from "./messageTables.ts";
import type { ReportTables } from "./reportTables.ts";

export type Tables = AccountTables & ReportTables & DirectoryTables & MessageTables;

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 20 * SECOND_MS;
/** Socket errors, and the SQLSTATEs of connection failures, shutdown and too many connections. */
const CONNECTION_ERROR_CODE_PATTERN = /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|080..|57P0.|53300)$/;

/** PostgreSQL ends an idle transaction, which frees the row locks of a machine that lost power. */
export function createServerPool(databaseUrl: string, logger: Logger): pg.Pool {
  return createPool(databaseUrl, logger, { idle_in_transaction_session_timeout: MINUTE_MS });
}

export function createPool(databaseUrl: string, logger: Logger, config?: pg.PoolConfig): pg.Pool {
  const types = new pg.TypeOverrides();
  // The default parser converts DATE to local midnight, which shifts it by the time zone.
  types.setTypeParser(pg.types.builtins.DATE, (value) => value);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types,
    ...config,
  });
  // An "error" event without a listener would terminate the process when PostgreSQL restarts.
  const logError = (error: Error): void => logger.warn({ err: error }, "Database connection lost");
  pool.on("error", logError);
  pool.on("connect", (client) => client.on("error", logError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function isConnectionError(error: unknown): boolean {
  const code = error instanceof Error && "code" in error ? String(error.code) : "";
  return CONNECTION_ERROR_CODE_PATTERN.test(code);
}

/** Throws a one-line error that names the server, without the password in `databaseUrl`. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} ` +
        `(${cause.message || cause.code}). Start it or set DATABASE_URL.`,
      { cause },
    );
  });
  return client;
}

export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  await client.end();
}
