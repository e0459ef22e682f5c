import { generateKeyPairSync, hash, randomBytes, randomUUID } from "node:crypto";
import express, { Router } from "express";
import { OAuth2Issuer, OAuth2Service } from "oauth2-mock-server";
import { z } from "zod";
import type { Dependencies } from "../../src/dependencies.ts";
import { authProviderSchema, type AuthProvider } from "../../src/features/account/schemas.ts";
import { createAppleProvider } from "../../src/features/auth/appleProvider.ts";
import { createGoogleProvider } from "../../src/features/auth/googleProvider.ts";
import { TEST_LOGINS } from "../testLogins.ts";

export const LOCAL_CLIENT_ID = "toothnote-dev";

const ISSUER_URLS: Record<AuthProvider, string> = {
  apple: "https://apple.toothnote.invalid",
  google: "https://google.toothnote.invalid",
};

const idTokenRequestSchema = z.object({
  provider: authProviderSchema,
  subject: z.string().min(1),
  email: z.string().optional(),
});

export type IdTokenRequest = z.infer<typeof idTokenRequestSchema>;

export interface LocalIdentityProvider {
  router: Router;
  services: Record<AuthProvider, OAuth2Service>;
  /** `claims` override the token's own. */
  issueIdToken(
    request: IdTokenRequest,
    claims?: object,
  ): Promise<{ idToken: string; nonce: string }>;
}

/** Stands in for Apple and Google. Its tokens pass through the production verification code. */
export async function createLocalIdentityProvider(): Promise<LocalIdentityProvider> {
  const [apple, google] = await Promise.all([createService("apple"), createService("google")]);
  const services = { apple, google };

  const issueIdToken: LocalIdentityProvider["issueIdToken"] = async (request, claims) => {
    const nonce = randomUUID();
    const identityClaims = {
      aud: LOCAL_CLIENT_ID,
      sub: request.subject,
      email: request.email,
      email_verified: true,
      nonce: hash("sha256", nonce),
    };
    const idToken = await services[request.provider].issuer.buildToken({
      scopesOrTransform: (_header, payload) => Object.assign(payload, identityClaims, claims),
    });
    return { idToken, nonce };
  };

  const router = Router()
    .use("/apple", apple.requestHandler)
    .use("/google", google.requestHandler)
    .get("/test-logins", (_request, response) => response.json(Object.values(TEST_LOGINS)))
    .post("/id-tokens", express.json(), async (request, response) => {
      const result = idTokenRequestSchema.safeParse(request.body);
      if (result.success) response.json(await issueIdToken(result.data));
      else response.status(400).json({ detail: z.prettifyError(result.error) });
    });
  return { router, services, issueIdToken };
}

async function createService(provider: AuthProvider): Promise<OAuth2Service> {
  const issuer = new OAuth2Issuer();
  issuer.url = ISSUER_URLS[provider];
  await issuer.keys.generate("RS256");
  return new OAuth2Service(issuer);
}

/** Builds the production provider clients, pointed at the local provider at `providerUrl`. */
export function connectLocalIdentityProviders(
  providerUrl: string,
  apiUrl: string,
): Dependencies["identityProviders"] {
  return {
    apple: createAppleProvider({
      endpoints: {
        issuer: ISSUER_URLS.apple,
        jwksUrl: `${providerUrl}/apple/jwks`,
        tokenUrl: `${providerUrl}/apple/token`,
        revokeUrl: `${providerUrl}/apple/revoke`,
      },
      clientId: LOCAL_CLIENT_ID,
      teamId: "DEVTEAM",
      keyId: "DEVKEY",
      privateKey: generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey,
      redirectUri: `${apiUrl}/auth/apple/callback`,
      tokenEncryptionKey: randomBytes(32),
    }),
    google: createGoogleProvider({
      endpoints: {
        issuers: [ISSUER_URLS.google],
        jwksUrl: `${providerUrl}/google/jwks`,
        tokenUrl: `${providerUrl}/google/token`,
      },
      clientId: LOCAL_CLIENT_ID,
      clientSecret: randomUUID(),
      redirectUri: `${apiUrl}/auth/google/callback`,
    }),
  };
}
