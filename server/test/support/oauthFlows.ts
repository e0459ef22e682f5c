import { hash, randomUUID } from "node:crypto";
import supertest from "supertest";
import { onTestFinished } from "vitest";
import { LOCAL_CLIENT } from "../../dev/standIns/oauthClients.ts";
import type { AuthProvider } from "../../src/features/account/schemas.ts";
import { TEST_PUBLIC_URL, type TestServer } from "./testServer.ts";

export const OAUTH_STATE = "test-state";

const RESPONSE_PARAMETERS = {
  apple: { response_type: "code id_token", response_mode: "form_post" },
  google: { response_type: "code" },
};

/** Does the browser's part of sign-in, and returns the app's return URL and sign-in body. */
export async function authorizeInBrowser(
  server: TestServer,
  provider: AuthProvider,
  subject: string = randomUUID(),
) {
  const nonce = randomUUID();
  const callbackPath = `/auth/${provider}/callback`;
  const authorization = await supertest(server.standInUrl)
    .get(`/${provider}/authorize`)
    .query({
      ...RESPONSE_PARAMETERS[provider],
      client_id: LOCAL_CLIENT.id,
      redirect_uri: TEST_PUBLIC_URL + callbackPath,
      state: OAUTH_STATE,
      nonce: hash("sha256", nonce),
      login_hint: subject,
    });
  const callbackRequest = authorization.redirect
    ? server.api.get(authorization.headers.location!.replace(TEST_PUBLIC_URL, ""))
    : server.api.post(callbackPath).type("form").send(readFormFields(authorization.text));

  const returnUrl = new URL((await callbackRequest.expect(303)).headers.location!);
  const { id_token: idToken, code } = Object.fromEntries(returnUrl.searchParams);
  return { subject, returnUrl, credentials: { idToken, nonce, code } };
}

function readFormFields(html: string) {
  const inputs = [...html.matchAll(/name="(\w+)" value="([^"]*)"/g)];
  return Object.fromEntries(inputs.map(([, name, value]) => [name, value]));
}

export async function signInWithApple(server: TestServer) {
  const { subject, credentials } = await authorizeInBrowser(server, "apple");
  const { body } = await server.api.post("/auth/apple").send(credentials).expect(200);
  const api = supertest.agent(server.url).auth(body.sessionToken, { type: "bearer" });
  return { id: body.account.id as string, subject, credentials, api };
}

/** Lists the refresh tokens that Apple has issued for `subject` and that are not revoked. */
export function listAppleRefreshTokens(server: TestServer, subject: string) {
  return [...server.identityProvider.servers.apple.subjectsByRefreshToken]
    .filter(([, tokenSubject]) => tokenSubject === subject)
    .map(([refreshToken]) => refreshToken);
}

/** The outage lasts until the current test ends. */
export function startProviderOutage(server: TestServer, provider: AuthProvider) {
  const oauthServer = server.identityProvider.servers[provider];
  oauthServer.isAvailable = false;
  onTestFinished(() => void (oauthServer.isAvailable = true));
}
