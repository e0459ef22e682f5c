import { hash, randomUUID } from "node:crypto";
import express, { Router } from "express";
import { z } from "zod";
import { authProviderSchema, type AuthProvider } from "../../src/features/account/schemas.ts";
import type { SignInInput } from "../../src/features/auth/schemas.ts";
import { TEST_LOGINS } from "../testLogins.ts";
import { LocalOAuthServer } from "./LocalOAuthServer.ts";

const idTokenRequestSchema = z.object({
  provider: authProviderSchema,
  subject: z.string().min(1),
  email: z.string().optional(),
});

export type IdTokenRequest = z.infer<typeof idTokenRequestSchema>;

export interface LocalIdentityProvider {
  router: Router;
  servers: Record<AuthProvider, LocalOAuthServer>;
  /** Skips the browser flow. `claims` override the token's own. */
  issueIdToken: (request: IdTokenRequest, claims?: object) => Promise<SignInInput>;
}

/** Stands in for Apple and Google. Its tokens pass through the production verification code. */
export async function createLocalIdentityProvider(): Promise<LocalIdentityProvider> {
  const servers = { apple: new LocalOAuthServer("apple"), google: new LocalOAuthServer("google") };
  await Promise.all([servers.apple.rotateSigningKey(), servers.google.rotateSigningKey()]);

  async function issueIdToken(request: IdTokenRequest, claims?: object): Promise<SignInInput> {
    const nonce = randomUUID();
    const idToken = await servers[request.provider].signIdToken({
      sub: request.subject,
      email: request.email,
      nonce: hash("sha256", nonce),
      ...claims,
    });
    return { idToken, nonce };
  }

  const router = Router()
    .use("/apple", servers.apple.createRouter())
    .use("/google", servers.google.createRouter())
    .get("/test-logins", (_request, response) => response.json(Object.values(TEST_LOGINS)))
    .post("/id-tokens", express.json(), async (request, response) => {
      const result = idTokenRequestSchema.safeParse(request.body);
      if (result.success) response.json(await issueIdToken(result.data));
      else response.status(400).json({ detail: z.prettifyError(result.error) });
    });
  return { router, servers, issueIdToken };
}
