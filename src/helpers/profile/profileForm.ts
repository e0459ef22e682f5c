import { findTextError } from "@/api/findTextError";
import type { Account, ProfileInput } from "@/api/generated";
import { ProfileInputSchema } from "@/api/generated/schemas.gen";
import { i18n } from "@/i18n/i18n";

import { type DateFields, joinDateFields, parseDateOfBirth, splitIsoDate } from "./dateOfBirth";

export interface ProfileFormValues extends Omit<ProfileInput, "dateOfBirth"> {
  dateOfBirth: DateFields;
}

const RELAY_EMAIL_PATTERN = /@(privaterelay\.appleid\.com|private\.icloud\.com)$/i;

const getErrorText = i18n.getFixedT(null, "profile", "errors");

export function validateDisplayName(displayName: string): string | undefined {
  const error = findTextError(displayName, ProfileInputSchema.properties.displayName);
  return error && getErrorText(error === "tooShort" ? "nameMissing" : "nameInvalid");
}

export function validateDateOfBirth(fields: DateFields): string | undefined {
  const { error } = parseDateOfBirth(fields);
  return error && getErrorText(error);
}

export function validateEmail(email: string): string | undefined {
  if (findTextError(email, ProfileInputSchema.properties.email))
    return getErrorText("emailInvalid");
  return RELAY_EMAIL_PATTERN.test(email.trim()) ? getErrorText("emailRelay") : undefined;
}

export function getFormValues(account: Account): ProfileFormValues {
  return {
    displayName: account.displayName ?? "",
    dateOfBirth: splitIsoDate(account.dateOfBirth),
    email: account.email ?? "",
    hasHealthDataConsent: account.hasHealthDataConsent,
  };
}

export function getProfileInput(values: ProfileFormValues): ProfileInput {
  return {
    displayName: values.displayName.trim(),
    dateOfBirth: joinDateFields(values.dateOfBirth),
    email: values.email.trim(),
    hasHealthDataConsent: values.hasHealthDataConsent,
  };
}
