import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import { z } from "zod";
import { singleLineTextSchema } from "../../http/fieldSchemas.ts";
import { ProblemError } from "../../http/problem.ts";
import { SECOND_MS } from "../../time/durations.ts";

/** The minimum interval between the key set downloads that an unknown `kid` triggers. */
const KEY_REFRESH_COOLDOWN_MS = SECOND_MS;

export interface Identity {
  subject: string;
  verifiedEmail: string | null;
  nonceHash: string;
  expiresAt: Date;
}

export type IdTokenVerifier = (idToken: string) => Promise<Identity>;

export interface VerifierOptions {
  jwksUrl: string;
  issuers: string[];
  clientId: string;
}

const claimsSchema = z.object({
  sub: singleLineTextSchema.min(1),
  exp: z.number(),
  nonce: z.string(),
  email: z.email().optional().catch(undefined),
  // Apple sends this claim as a boolean or as a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});

export function createIdTokenVerifier(options: VerifierOptions): IdTokenVerifier {
  const getKey = createKeyResolver(options.jwksUrl);
  return async (idToken) => {
    try {
      // Checked before the signature too, so that another issuer's token causes no key download.
      if (!options.issuers.includes(decodeJwt(idToken).iss ?? "")) {
        throw new ProblemError("invalid_id_token", "idToken has an unknown issuer");
      }
      const { payload } = await jwtVerify(idToken, getKey, {
        issuer: options.issuers,
        audience: options.clientId,
        algorithms: ["RS256"],
      });
      const claims = claimsSchema.parse(payload);
      return {
        subject: claims.sub,
        verifiedEmail: claims.email_verified ? (claims.email ?? null) : null,
        nonceHash: claims.nonce,
        expiresAt: new Date(claims.exp * SECOND_MS),
      };
    } catch (cause) {
      if (cause instanceof ProblemError) throw cause;
      throw new ProblemError("invalid_id_token", "idToken failed verification", { cause });
    }
  };
}

/** Separates a token that names no published key (401) from a failed key download (503). */
function createKeyResolver(jwksUrl: string): JWTVerifyGetKey {
  const getRemoteKey = createRemoteJWKSet(new URL(jwksUrl), {
    cooldownDuration: KEY_REFRESH_COOLDOWN_MS,
  });
  return async (header, token) => {
    try {
      return await getRemoteKey(header, token);
    } catch (cause) {
      const isUnknownKey =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (isUnknownKey) throw cause;
      throw new ProblemError("provider_unavailable", `GET ${jwksUrl} failed`, { cause });
    }
  };
}
