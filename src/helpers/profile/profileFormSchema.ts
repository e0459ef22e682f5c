import * as z from "zod";

import type { ProfileInput } from "@/api/generated";
import { zProfileInput } from "@/api/generated/zod.gen";
import { i18n } from "@/i18n/i18n";

import { type DateFields, parseDateOfBirth } from "./dateOfBirth";

export interface ProfileFormValues extends Omit<ProfileInput, "dateOfBirth"> {
  dateOfBirth: DateFields;
}

const RELAY_EMAIL_PATTERN = /@(privaterelay\.appleid\.com|private\.icloud\.com)$/i;

/** Wraps the API's ProfileInput rules in the form's fields and wording. */
export function createProfileFormSchema({
  isConsentRequired,
}: {
  isConsentRequired: boolean;
}): z.ZodType<ProfileInput, ProfileFormValues> {
  const t = i18n.getFixedT(null, "profile", "errors");
  const { displayName, email } = zProfileInput.shape;
  return z.object({
    displayName: z
      .string()
      .trim()
      .min(1, t("nameMissing"))
      .refine((value) => displayName.safeParse(value).success, t("nameInvalid")),
    dateOfBirth: z.custom<DateFields>().transform((fields, context) => {
      const result = parseDateOfBirth(fields);
      if (result.error === undefined) return result.isoDate;
      context.addIssue(t(result.error));
      return z.NEVER;
    }),
    email: z
      .string()
      .trim()
      .refine((value) => email.safeParse(value).success, t("emailInvalid"))
      .refine((value) => !RELAY_EMAIL_PATTERN.test(value), t("emailRelay")),
    hasHealthDataConsent: z
      .boolean()
      .refine((hasConsent) => hasConsent || !isConsentRequired, t("consentMissing")),
  });
}
