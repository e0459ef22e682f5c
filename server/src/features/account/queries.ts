import type { User } from "../../db/accountTables.ts";
import type { Database } from "../../db/database.ts";

export function getUser(db: Database, userId: string): Promise<User> {
  return db.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirstOrThrow();
}
