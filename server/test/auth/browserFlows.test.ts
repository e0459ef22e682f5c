import { generateKeyPairSync } from "node:crypto";
import { describe, expect, it } from "vitest";
import { connectLocalIdentityProviders, LOCAL_CLIENT } from "../../dev/standIns/oauthClients.ts";
import { getUser } from "../../src/features/account/queries.ts";
import {
  authorizeInBrowser,
  listAppleRefreshTokens,
  OAUTH_STATE,
  signInWithApple,
  startProviderOutage,
} from "../support/oauthFlows.ts";
import { expectProblem } from "../support/problems.ts";
import { startServerVariant, startTestServer, TEST_PUBLIC_URL } from "../support/testServer.ts";

const server = await startTestServer();

function startMisconfiguredServer(changes: Partial<typeof LOCAL_CLIENT>) {
  const client = { ...LOCAL_CLIENT, ...changes };
  return startServerVariant(server, {
    identityProviders: connectLocalIdentityProviders(server.standInUrl, TEST_PUBLIC_URL, client),
  });
}

describe.each(["apple", "google"] as const)("the %s browser flow", (provider) => {
  it("ends in a session for the user who authorized", async () => {
    const { subject, credentials } = await authorizeInBrowser(server, provider);

    const { body } = await server.api.post(`/auth/${provider}`).send(credentials).expect(200);
    const account = await server.api.get("/account").auth(body.sessionToken, { type: "bearer" });

    expect(account.body).toMatchObject({ authProvider: provider, email: `${subject}@example.com` });
  });

  it("returns state to the app's URL", async () => {
    const { returnUrl } = await authorizeInBrowser(server, provider);

    expect(returnUrl.href).toMatch(/^toothnote:\/\/auth-callback\?/);
    expect(returnUrl.searchParams.get("state")).toBe(OAUTH_STATE);
  });
});

describe("Apple's callback", () => {
  const postCallback = (fields: object) =>
    server.api.post("/auth/apple/callback").type("form").send(fields).expect(303);

  it("passes a cancellation to the app", async () => {
    const response = await postCallback({ state: "s", error: "user_cancelled_authorize" });

    expect(response.headers.location).toBe(
      "toothnote://auth-callback?state=s&error=user_cancelled_authorize",
    );
  });

  it("redirects to the app's URL whatever the fields hold", async () => {
    const response = await postCallback({
      state: "@other.example.com/#\r\nX: 1",
      redirect_uri: "https://other.example.com",
    });

    expect(response.headers.location).toBe(
      "toothnote://auth-callback?state=%40other.example.com%2F%23%0D%0AX%3A+1",
    );
  });
});

describe("Apple's code exchange", () => {
  it("stores the refresh token encrypted", async () => {
    const user = await signInWithApple(server);

    const [refreshToken] = listAppleRefreshTokens(server, user.subject);
    const { encryptedRefreshToken } = await getUser(server.db, user.id);

    expect(encryptedRefreshToken?.split(".")).toHaveLength(5);
    expect(encryptedRefreshToken).not.toContain(refreshToken);
  });

  it("returns 401 for a code that Apple did not issue", async () => {
    const { credentials } = await authorizeInBrowser(server, "apple");

    const request = server.api.post("/auth/apple").send({ ...credentials, code: "unknown" });

    await expectProblem(request, 401, "invalid_id_token");
  });

  it("returns 503 when Apple's token endpoint is down", async () => {
    await signInWithApple(server);
    const { credentials } = await authorizeInBrowser(server, "apple");
    startProviderOutage(server, "apple");

    const request = server.api.post("/auth/apple").send(credentials);

    await expectProblem(request, 503, "provider_unavailable");
  });

  it.each([
    ["private key", { appleKeyPair: generateKeyPairSync("ec", { namedCurve: "P-256" }) }],
    ["key id", { appleKeyId: "OTHERKEY" }],
    ["team id", { appleTeamId: "OTHERTEAM" }],
  ])("returns 503 and logs invalid_client when the %s is wrong", async (_name, changes) => {
    const misconfiguredServer = await startMisconfiguredServer(changes);
    const { credentials } = await authorizeInBrowser(misconfiguredServer, "apple");

    const request = misconfiguredServer.api.post("/auth/apple").send(credentials);

    await expectProblem(request, 503, "provider_unavailable");
    expect(server.logLines.join()).toContain("invalid_client");
  });
});

describe("Google's callback", () => {
  const getCallback = (query: object) =>
    server.api.get("/auth/google/callback").query(query).expect(303);

  it("passes a refusal to the app", async () => {
    const response = await getCallback({ state: "s", error: "access_denied" });

    expect(response.headers.location).toBe("toothnote://auth-callback?state=s&error=access_denied");
  });

  it("returns to the app with an error when Google is down", async () => {
    startProviderOutage(server, "google");

    const response = await getCallback({ state: "s", code: "c" });

    expect(response.headers.location).toBe(
      "toothnote://auth-callback?state=s&error=temporarily_unavailable",
    );
  });

  it("returns no ID token when the client secret is wrong", async () => {
    const misconfiguredServer = await startMisconfiguredServer({ googleSecret: "0-0-0-0-0" });

    const { credentials } = await authorizeInBrowser(misconfiguredServer, "google");

    expect(credentials.idToken).toBeUndefined();
  });
});
