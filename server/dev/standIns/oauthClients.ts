import { generateKeyPairSync, randomBytes, randomUUID } from "node:crypto";
import type { Dependencies } from "../../src/dependencies.ts";
import type { AuthProvider } from "../../src/features/account/schemas.ts";
import { createAppleProvider } from "../../src/features/auth/appleProvider.ts";
import { createGoogleProvider } from "../../src/features/auth/googleProvider.ts";

export const ISSUER_URLS: Record<AuthProvider, string> = {
  apple: "https://apple.toothnote.invalid",
  google: "https://google.toothnote.invalid",
};

/** The registration that the local providers and their clients share. Secrets last one process. */
export const LOCAL_CLIENT = {
  id: "toothnote-dev",
  googleSecret: randomUUID(),
  appleTeamId: "DEVTEAM",
  appleKeyId: "DEVKEY",
  appleKeyPair: generateKeyPairSync("ec", { namedCurve: "P-256" }),
};

/** Builds the production provider clients, pointed at the local provider at `providerUrl`. */
export function connectLocalIdentityProviders(
  providerUrl: string,
  apiUrl: string,
  client = LOCAL_CLIENT,
): Dependencies["identityProviders"] {
  return {
    apple: createAppleProvider({
      endpoints: {
        issuer: ISSUER_URLS.apple,
        jwksUrl: `${providerUrl}/apple/keys`,
        tokenUrl: `${providerUrl}/apple/token`,
        revokeUrl: `${providerUrl}/apple/revoke`,
      },
      clientId: client.id,
      teamId: client.appleTeamId,
      keyId: client.appleKeyId,
      privateKey: client.appleKeyPair.privateKey,
      redirectUri: `${apiUrl}/auth/apple/callback`,
      tokenEncryptionKey: randomBytes(32),
    }),
    google: createGoogleProvider({
      endpoints: {
        issuers: [ISSUER_URLS.google, new URL(ISSUER_URLS.google).host],
        jwksUrl: `${providerUrl}/google/keys`,
        tokenUrl: `${providerUrl}/google/token`,
      },
      clientId: client.id,
      clientSecret: client.googleSecret,
      redirectUri: `${apiUrl}/auth/google/callback`,
    }),
  };
}
