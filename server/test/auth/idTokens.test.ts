import { randomUUID } from "node:crypto";
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from "jose";
import { describe, expect, it } from "vitest";
import { connectLocalIdentityProviders } from "../../dev/standIns/oauthClients.ts";
import { countStatuses, sendInParallel, waitUntil } from "../support/concurrency.ts";
import { startProviderOutage } from "../support/oauthFlows.ts";
import { expectProblem } from "../support/problems.ts";
import { startServerVariant, startTestServer, TEST_PUBLIC_URL } from "../support/testServer.ts";

const server = await startTestServer();

function startServerWithoutCachedKeys() {
  const identityProviders = connectLocalIdentityProviders(server.standInUrl, TEST_PUBLIC_URL);
  return startServerVariant(server, { identityProviders });
}

describe.each(["apple", "google"] as const)("POST /auth/%s", (provider) => {
  const issueIdToken = (claims?: object) =>
    server.identityProvider.issueIdToken({ provider, subject: randomUUID() }, claims);
  const signIn = (credentials: object, { api } = server) =>
    api.post(`/auth/${provider}`).send(credentials);
  const expectRefusal = (credentials: object) =>
    expectProblem(signIn(credentials), 401, "invalid_id_token");

  it.each([
    ["another issuer", { iss: "https://other.example.com" }],
    ["another audience", { aud: "other-client" }],
    ["an expiry in the past", { exp: Math.floor(Date.now() / 1000) - 60 }],
    ["no expiry", { exp: undefined }],
    ["no subject", { sub: undefined }],
    ["no nonce", { nonce: undefined }],
  ])("refuses a token with %s", async (_name, claims) => {
    await expectRefusal(await issueIdToken(claims));
  });

  it("refuses a token signed by an unpublished key under a published kid", async () => {
    const { idToken, nonce } = await issueIdToken();
    const forgedToken = await new SignJWT(decodeJwt(idToken))
      .setProtectedHeader({ ...decodeProtectedHeader(idToken), alg: "RS256" })
      .sign((await generateKeyPair("RS256")).privateKey);

    await expectRefusal({ idToken: forgedToken, nonce });
  });

  it("refuses an unsigned token", async () => {
    const { idToken, nonce } = await issueIdToken();

    await expectRefusal({ idToken: new UnsecuredJWT(decodeJwt(idToken)).encode(), nonce });
  });

  it("refuses an algorithm other than RS256, even with a published key", async () => {
    const { issuer } = server.identityProvider.servers[provider];
    const { kid } = await issuer.keys.generate("ES256");
    const { idToken: validToken, nonce } = await issueIdToken();
    const idToken = await issuer.buildToken({
      kid,
      scopesOrTransform: (_header, payload) => Object.assign(payload, decodeJwt(validToken)),
    });

    const request = signIn({ idToken, nonce }, await startServerWithoutCachedKeys());

    await expectProblem(request, 401, "invalid_id_token");
  });

  it("refuses a string that is not a JWT", async () => {
    await expectRefusal({ idToken: "not-a-token", nonce: "nonce" });
  });

  it("refuses the token's nonce claim in place of the raw nonce", async () => {
    const { idToken } = await issueIdToken();

    await expectRefusal({ idToken, nonce: decodeJwt(idToken).nonce });
  });

  it("accepts a nonce once in 50 parallel attempts", async () => {
    const credentials = await issueIdToken();

    const responses = await sendInParallel(() => signIn(credentials));

    expect(countStatuses(responses)).toEqual({ 200: 1, 401: 49 });
  });

  it("accepts a token signed with a rotated key", async () => {
    await signIn(await issueIdToken()).expect(200);
    await server.identityProvider.servers[provider].rotateSigningKey();
    const credentials = await issueIdToken();

    // The key set is downloaded at most once a second.
    const isAccepted = await waitUntil(async () => (await signIn(credentials)).ok);

    expect(isAccepted).toBe(true);
  });

  it("returns 503 when the key set cannot be downloaded", async () => {
    startProviderOutage(server, provider);

    const request = signIn(await issueIdToken(), await startServerWithoutCachedKeys());

    await expectProblem(request, 503, "provider_unavailable");
  });

  it("refuses another issuer's token without downloading the key set", async () => {
    startProviderOutage(server, provider);
    const credentials = await issueIdToken({ iss: "https://other.example.com" });

    const request = signIn(credentials, await startServerWithoutCachedKeys());

    await expectProblem(request, 401, "invalid_id_token");
  });
});

it("accepts Google's issuer without its scheme", async () => {
  const credentials = await server.identityProvider.issueIdToken(
    { provider: "google", subject: randomUUID() },
    { iss: "google.toothnote.invalid" },
  );

  await server.api.post("/auth/google").send(credentials).expect(200);
});
