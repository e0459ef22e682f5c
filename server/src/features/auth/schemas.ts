import { z } from "zod";
import { accountSchema } from "../account/schemas.ts";

const credentialSchema = z.string().min(1).max(8192);

export const googleSignInSchema = z
  .object({
    idToken: credentialSchema,
    nonce: credentialSchema.describe("The raw nonce. idToken carries its SHA-256, in hexadecimal."),
  })
  .meta({ id: "GoogleSignInInput" });

export const appleSignInSchema = z
  .object({ ...googleSignInSchema.shape, code: credentialSchema.optional() })
  .meta({ id: "AppleSignInInput" });

export const signInResultSchema = z
  .object({ sessionToken: z.string(), account: accountSchema })
  .meta({ id: "SignInResult" });

export const googleCallbackSchema = z
  .object({ state: credentialSchema, code: credentialSchema, error: credentialSchema })
  .partial();

export const appleCallbackSchema = googleCallbackSchema.extend({
  id_token: credentialSchema.optional(),
});

export type SignInInput = z.infer<typeof appleSignInSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
export type CallbackFields = z.infer<typeof appleCallbackSchema>;
