import type { User } from "../../db/accountTables.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ProblemError } from "../../http/problem.ts";
import { getUkDate, isMinorAt } from "../../time/ukCalendar.ts";
import { deleteUserPhotos } from "../photos/deletePhotos.ts";
import { getAllowance } from "../reports/allowance.ts";
import { discardUnfinishedReports } from "../reports/discardReports.ts";
import { hasProfile, isMinorUser, isRelayEmail } from "./profile.ts";
import type { Account, ProfileInput } from "./schemas.ts";
import { runWithUserLock } from "./userLock.ts";

const MIN_DATE_OF_BIRTH = "1900-01-01";

export async function getAccount({ db, clock }: Dependencies, user: User): Promise<Account> {
  const now = clock.now();
  return {
    id: user.id,
    authProvider: user.authProvider,
    email: user.email,
    displayName: user.displayName,
    dateOfBirth: user.dateOfBirth,
    hasHealthDataConsent: user.healthDataConsentAt !== null,
    isProfileComplete: hasProfile(user),
    isMinor: isMinorUser(user, now),
    allowance: await getAllowance(db, user.id, now),
    createdAt: user.createdAt.toISOString(),
  };
}

/** Crossing the age of 18 or withdrawing consent deletes all photos and unfinished reports. */
export async function updateProfile(
  dependencies: Dependencies,
  userId: string,
  input: ProfileInput,
): Promise<Account> {
  const { db, clock, photoStore } = dependencies;
  const { hasHealthDataConsent, ...profile } = input;
  const now = clock.now();
  validateProfile(input, now);

  const updatedUser = await runWithUserLock(db, userId, async (transaction, user) => {
    const hasAgeGroupChanged = isMinorUser(user, now) !== isMinorAt(profile.dateOfBirth, now);
    if (hasAgeGroupChanged || !hasHealthDataConsent) {
      await deleteUserPhotos(transaction, photoStore, userId);
      await discardUnfinishedReports(transaction, userId);
    }
    const healthDataConsentAt = hasHealthDataConsent ? (user.healthDataConsentAt ?? now) : null;
    return transaction
      .updateTable("users")
      .set({ ...profile, healthDataConsentAt })
      .where("id", "=", userId)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  return getAccount(dependencies, updatedUser);
}

function validateProfile({ dateOfBirth, email }: ProfileInput, now: Date): void {
  const today = getUkDate(now);
  if (dateOfBirth < MIN_DATE_OF_BIRTH || dateOfBirth > today) {
    throw new ProblemError(
      "invalid_date_of_birth",
      `dateOfBirth must be between ${MIN_DATE_OF_BIRTH} and ${today}`,
    );
  }
  if (isRelayEmail(email)) {
    throw new ProblemError("relay_email", "email must not be an Apple private relay address");
  }
}

/** A storage failure leaves the account in place, so that the deletion can be repeated. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const { db, photoStore, identityProviders, logger } = dependencies;
  const { encryptedRefreshToken } = await runWithUserLock(db, userId, async (transaction, user) => {
    await deleteUserPhotos(transaction, photoStore, userId);
    await transaction.deleteFrom("users").where("id", "=", userId).execute();
    return user;
  });

  if (encryptedRefreshToken === null) return;
  try {
    await identityProviders.apple.revokeRefreshToken(encryptedRefreshToken);
  } catch (error) {
    logger.warn({ err: error }, "Apple token revocation failed after account deletion");
  }
}
