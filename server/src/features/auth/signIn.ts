import type { Dependencies } from "../../dependencies.ts";
import { isRelayEmail } from "../account/profile.ts";
import type { AuthProvider } from "../account/schemas.ts";
import { getAccount } from "../account/service.ts";
import { consumeNonce } from "./nonces.ts";
import type { SignInInput, SignInResult } from "./schemas.ts";
import { createSession } from "./sessions.ts";

/** Users are keyed by provider and subject, never by email address. */
export async function signIn(
  dependencies: Dependencies,
  authProvider: AuthProvider,
  { idToken, nonce, code }: SignInInput,
): Promise<SignInResult> {
  const { db, clock, identityProviders } = dependencies;
  const identity = await identityProviders[authProvider].verifyIdToken(idToken);
  await consumeNonce(db, identity, nonce);
  const encryptedRefreshToken = code ? await identityProviders.apple.exchangeCode(code) : null;

  const { subject: authSubject, verifiedEmail } = identity;
  const email = verifiedEmail && !isRelayEmail(verifiedEmail) ? verifiedEmail : null;
  const now = clock.now();
  const { user, sessionToken } = await db.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto("users")
      .values({ authProvider, authSubject, email, encryptedRefreshToken, createdAt: now })
      .onConflict((conflict) =>
        conflict.columns(["authProvider", "authSubject"]).doUpdateSet((eb) => ({
          encryptedRefreshToken: eb.fn.coalesce(
            "excluded.encryptedRefreshToken",
            "users.encryptedRefreshToken",
          ),
        })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    return { user, sessionToken: await createSession(transaction, user.id, now) };
  });
  return { sessionToken, account: await getAccount(dependencies, user) };
}
