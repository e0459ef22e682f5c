import { jwtVerify } from "jose";
import { z } from "zod";
import type { AuthProvider } from "../../src/features/account/schemas.ts";
import { ISSUER_URLS, LOCAL_CLIENT } from "./oauthClients.ts";

const MAX_APPLE_SECRET_LIFETIME_SECONDS = 15_777_000;

const authorizationSchema = z.object({
  client_id: z.literal(LOCAL_CLIENT.id),
  redirect_uri: z.url({ protocol: /^https$/ }),
  response_type: z.string(),
  response_mode: z.string().optional(),
  state: z.string(),
  nonce: z.string(),
  login_hint: z.string().describe("The subject who signs in, in place of a login page."),
});

export type AuthorizationRequest = z.infer<typeof authorizationSchema>;

/** The documented rules in which Apple and Google differ. */
export interface ProviderContract {
  authorizationSchema: z.ZodType<AuthorizationRequest>;
  isClientSecretValid(clientSecret: string): Promise<boolean> | boolean;
}

export const PROVIDER_CONTRACTS: Record<AuthProvider, ProviderContract> = {
  apple: {
    authorizationSchema: authorizationSchema.extend({
      response_type: z.enum(["code", "code id_token"]),
      response_mode: z.literal("form_post"),
    }),
    isClientSecretValid: (clientSecret) => verifyAppleClientSecret(clientSecret).catch(() => false),
  },
  google: {
    authorizationSchema: authorizationSchema.extend({ response_type: z.literal("code") }),
    isClientSecretValid: (clientSecret) => clientSecret === LOCAL_CLIENT.googleSecret,
  },
};

async function verifyAppleClientSecret(clientSecret: string): Promise<boolean> {
  const { publicKey } = LOCAL_CLIENT.appleKeyPair;
  const { protectedHeader, payload } = await jwtVerify(clientSecret, publicKey, {
    algorithms: ["ES256"],
    issuer: LOCAL_CLIENT.appleTeamId,
    subject: LOCAL_CLIENT.id,
    audience: ISSUER_URLS.apple,
    requiredClaims: ["iat", "exp"],
  });
  const lifetimeSeconds = Number(payload.exp) - Number(payload.iat);
  return (
    protectedHeader.kid === LOCAL_CLIENT.appleKeyId &&
    lifetimeSeconds <= MAX_APPLE_SECRET_LIFETIME_SECONDS
  );
}
