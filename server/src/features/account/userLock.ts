import type { User } from "../../db/accountTables.ts";
import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";

/**
 * Runs `operation` in a transaction that locks the user's row. The lock serializes one user's
 * writes, across processes, with each other and with deleteAccount.
 */
export function runWithUserLock<Result>(
  db: Database,
  userId: string,
  operation: (transaction: Database, user: User) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const user = await transaction
      .selectFrom("users")
      .selectAll()
      .where("id", "=", userId)
      .forUpdate()
      .executeTakeFirst();
    if (!user) throw new ProblemError("invalid_session", `User ${userId} does not exist`);
    return operation(transaction, user);
  });
}
