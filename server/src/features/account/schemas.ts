import { z } from "zod";
import { singleLineTextSchema } from "../../http/fieldSchemas.ts";

export const authProviderSchema = z.enum(["apple", "google"]).meta({ id: "AuthProvider" });

export const allowanceSchema = z
  .object({ remainingCount: z.int(), resetDate: z.iso.date() })
  .meta({ id: "Allowance" });

export const accountSchema = z
  .object({
    id: z.uuid(),
    authProvider: authProviderSchema,
    email: z.string().nullable(),
    displayName: z.string().nullable(),
    dateOfBirth: z.iso.date().nullable(),
    hasHealthDataConsent: z.boolean(),
    isProfileComplete: z.boolean(),
    isMinor: z.boolean(),
    allowance: allowanceSchema,
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "Account" });

export const profileInputSchema = z
  .object({
    displayName: singleLineTextSchema.min(1).max(100),
    dateOfBirth: z.iso.date(),
    email: z.string().trim().max(254).check(z.email()),
    hasHealthDataConsent: z.boolean().describe("False withdraws consent and blocks new reports."),
  })
  .meta({ id: "ProfileInput" });

export type AuthProvider = z.infer<typeof authProviderSchema>;
export type Allowance = z.infer<typeof allowanceSchema>;
export type Account = z.infer<typeof accountSchema>;
export type ProfileInput = z.infer<typeof profileInputSchema>;
