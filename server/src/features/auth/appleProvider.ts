import type { KeyObject } from "node:crypto";
import { CompactEncrypt, compactDecrypt, SignJWT } from "jose";
import { z } from "zod";
import { createIdTokenVerifier, type IdTokenVerifier } from "./idTokenVerifier.ts";
import { postProviderForm } from "./postProviderForm.ts";

export const APPLE_ENDPOINTS = {
  issuer: "https://appleid.apple.com",
  jwksUrl: "https://appleid.apple.com/auth/keys",
  tokenUrl: "https://appleid.apple.com/auth/token",
  revokeUrl: "https://appleid.apple.com/auth/revoke",
};

export interface AppleProviderOptions {
  endpoints: typeof APPLE_ENDPOINTS;
  /** The Services ID, not the bundle ID. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  redirectUri: string;
  /** 32 bytes. Encrypts refresh tokens for storage. */
  tokenEncryptionKey: Uint8Array;
}

export interface AppleProvider {
  verifyIdToken: IdTokenVerifier;
  /** Returns the encrypted refresh token, which is stored only for `revokeRefreshToken`. */
  exchangeCode(code: string): Promise<string>;
  revokeRefreshToken(encryptedRefreshToken: string): Promise<void>;
}

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export function createAppleProvider(options: AppleProviderOptions): AppleProvider {
  const { endpoints, clientId, tokenEncryptionKey } = options;
  return {
    verifyIdToken: createIdTokenVerifier({
      jwksUrl: endpoints.jwksUrl,
      issuers: [endpoints.issuer],
      clientId,
    }),

    async exchangeCode(code) {
      const response = await postProviderForm(endpoints.tokenUrl, {
        client_id: clientId,
        client_secret: await signClientSecret(options),
        grant_type: "authorization_code",
        redirect_uri: options.redirectUri,
        code,
      });
      const refreshToken = tokenResponseSchema.parse(await response.json()).refresh_token;
      return new CompactEncrypt(Buffer.from(refreshToken))
        .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
        .encrypt(tokenEncryptionKey);
    },

    async revokeRefreshToken(encryptedRefreshToken) {
      const { plaintext } = await compactDecrypt(encryptedRefreshToken, tokenEncryptionKey);
      await postProviderForm(endpoints.revokeUrl, {
        client_id: clientId,
        client_secret: await signClientSecret(options),
        token: Buffer.from(plaintext).toString(),
        token_type_hint: "refresh_token",
      });
    },
  };
}

function signClientSecret(options: AppleProviderOptions): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: options.keyId })
    .setIssuer(options.teamId)
    .setSubject(options.clientId)
    .setAudience(options.endpoints.issuer)
    .setIssuedAt()
    .setExpirationTime("5 minutes")
    .sign(options.privateKey);
}
