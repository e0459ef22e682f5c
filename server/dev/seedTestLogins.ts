import dayjs from "dayjs";
import type { Database } from "../src/db/database.ts";
import { authProviderSchema, type AuthProvider } from "../src/features/account/schemas.ts";
import { seedHistory } from "./seedHistory.ts";
import { TEST_LOGINS, type TestLogin } from "./testLogins.ts";

/** Creates the missing accounts. The new adult has none until they sign in. */
export function seedTestLogins(db: Database, now: Date): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    for (const provider of authProviderSchema.options) {
      await insertUser(transaction, provider, { ...TEST_LOGINS.minor, ageYears: 16 }, now);
      const adultLogin = { ...TEST_LOGINS.returningAdult, ageYears: 34 };
      const adult = await insertUser(transaction, provider, adultLogin, now);
      if (adult) await seedHistory(transaction, adult.id, now);
    }
  });
}

/** Returns undefined when the user already exists. */
function insertUser(
  db: Database,
  authProvider: AuthProvider,
  login: TestLogin & { ageYears: number },
  now: Date,
): Promise<{ id: string } | undefined> {
  return db
    .insertInto("users")
    .values({
      authProvider,
      authSubject: login.subject,
      email: login.email,
      displayName: login.label,
      dateOfBirth: dayjs(now).subtract(login.ageYears, "year").format("YYYY-MM-01"),
      healthDataConsentAt: now,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
}
