import type { User } from "../../db/accountTables.ts";
import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";

/**
 * Locks the user's row until `transaction` ends. The lock serializes one user's writes, across
 * processes, with each other and with deleteAccount. Resolves to undefined for a deleted user.
 */
export function lockUser(transaction: Database, userId: string): Promise<User | undefined> {
  return transaction
    .selectFrom("users")
    .selectAll()
    .where("id", "=", userId)
    .forUpdate()
    .executeTakeFirst();
}

/** `operation` must query only `transaction`: requests waiting for the lock may hold the pool. */
export function runWithUserLock<Result>(
  db: Database,
  userId: string,
  operation: (transaction: Database, user: User) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user) throw new ProblemError("invalid_session", `User ${userId} does not exist`);
    return operation(transaction, user);
  });
}
