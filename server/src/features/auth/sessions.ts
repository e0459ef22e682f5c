import { hash, randomBytes } from "node:crypto";
import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";
import type { Session } from "../../http/route.ts";
import { addDuration, DAY_MS, HOUR_MS } from "../../time/durations.ts";

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** Limits how often a read request writes `lastUsedAt`. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

/** Returns the opaque token. Only its SHA-256 is stored. */
export async function createSession(db: Database, userId: string, now: Date): Promise<string> {
  const sessionToken = randomBytes(32).toString("base64url");
  await db
    .insertInto("sessions")
    .values({ tokenHash: hash("sha256", sessionToken), userId, lastUsedAt: now })
    .execute();
  return sessionToken;
}

export async function authenticateRequest(
  db: Database,
  authorizationHeader: string | undefined,
  now: Date,
): Promise<Session> {
  const sessionToken = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  if (!sessionToken) {
    throw new ProblemError("invalid_session", "Authorization must hold a bearer token");
  }

  const tokenHash = hash("sha256", sessionToken);
  const row = await db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .selectAll("users")
    .select("lastUsedAt")
    .where("tokenHash", "=", tokenHash)
    .where("lastUsedAt", ">", addDuration(now, -SESSION_IDLE_TIMEOUT_MS))
    .executeTakeFirst();
  if (!row) throw new ProblemError("invalid_session", "The session token is unknown or expired");

  const { lastUsedAt, ...user } = row;
  if (lastUsedAt < addDuration(now, -LAST_USED_RESOLUTION_MS)) {
    await db
      .updateTable("sessions")
      .set({ lastUsedAt: now })
      .where("tokenHash", "=", tokenHash)
      .execute();
  }
  return { user, tokenHash };
}

export async function revokeSession(db: Database, tokenHash: string): Promise<void> {
  await db.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute();
}

export async function deleteExpiredSessions(db: Database, now: Date): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where("lastUsedAt", "<=", addDuration(now, -SESSION_IDLE_TIMEOUT_MS))
    .execute();
}
