import type { User } from "../../db/accountTables.ts";
import { ProblemError } from "../../http/problem.ts";
import { isMinorAt } from "../../time/ukCalendar.ts";

const RELAY_EMAIL_PATTERN = /@(privaterelay\.appleid\.com|private\.icloud\.com)$/i;

export interface Profile {
  displayName: string;
  dateOfBirth: string;
  email: string;
}

/** Apple's relay forwards mail from registered senders only, so a practice's reply bounces. */
export function isRelayEmail(email: string): boolean {
  return RELAY_EMAIL_PATTERN.test(email);
}

export function hasProfile(user: User): user is User & Profile {
  return user.displayName !== null && user.dateOfBirth !== null && user.email !== null;
}

export function assertProfile(user: User): asserts user is User & Profile {
  if (!hasProfile(user)) {
    throw new ProblemError("profile_incomplete", "PUT /account/profile must be called first");
  }
}

export function assertHealthDataConsent(user: User): void {
  if (user.healthDataConsentAt === null) {
    throw new ProblemError("consent_required", "hasHealthDataConsent must be true");
  }
}

export function isMinorUser(user: User, now: Date): boolean {
  return user.dateOfBirth !== null && isMinorAt(user.dateOfBirth, now);
}
