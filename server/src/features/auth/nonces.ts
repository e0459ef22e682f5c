import { hash } from "node:crypto";
import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";
import type { Identity } from "./idTokenVerifier.ts";

/** Throws unless the ID token carries the hash of `nonce` and that hash has not been used. */
export async function consumeNonce(db: Database, identity: Identity, nonce: string): Promise<void> {
  const { nonceHash, expiresAt } = identity;
  if (hash("sha256", nonce) !== nonceHash) {
    throw new ProblemError("invalid_id_token", "nonce does not match the nonce claim of idToken");
  }
  const insertedRow = await db
    .insertInto("usedNonces")
    .values({ nonceHash, expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning("nonceHash")
    .executeTakeFirst();
  if (!insertedRow) throw new ProblemError("invalid_id_token", "nonce has already been used");
}

export async function deleteExpiredNonces(db: Database, now: Date): Promise<void> {
  await db.deleteFrom("usedNonces").where("expiresAt", "<", now).execute();
}
