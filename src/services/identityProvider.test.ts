import { createHash } from "node:crypto";

import { openAuthSessionAsync } from "expo-web-browser";

import { createIdentityProvider } from "./identityProvider";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digestStringAsync: async (algorithm: string, text: string) => crypto.hash(algorithm, text),
    getRandomValues: crypto.randomFillSync,
    randomUUID: crypto.randomUUID,
  };
});

const openAuthSession = jest.mocked(openAuthSessionAsync);
const { requestCredential } = createIdentityProvider({
  apiUrl: "https://api.example.com",
  clientIds: { apple: "apple-client", google: "google-client" },
});

function mockCallbackRedirect(parameters: Record<string, string>) {
  openAuthSession.mockImplementation(async (authUrl) => {
    const state = new URL(authUrl).searchParams.get("state") ?? "";
    const query = new URLSearchParams({ state, ...parameters });
    return { type: "success", url: `toothnote://auth-callback?${query}` };
  });
}

function getAuthParameters() {
  return Object.fromEntries(new URL(openAuthSession.mock.calls[0][0]).searchParams);
}

beforeEach(() => mockCallbackRedirect({ id_token: "id-token" }));

it.each([
  [
    "apple",
    "https://appleid.apple.com/auth/authorize?",
    { response_type: "code id_token", response_mode: "form_post", scope: "email" },
  ],
  [
    "google",
    "https://accounts.google.com/o/oauth2/v2/auth?",
    { response_type: "code", scope: "openid email", prompt: "select_account" },
  ],
] as const)(
  "opens the %s authorization endpoint with the server's callback",
  async (provider, expectedPrefix, expectedParameters) => {
    await requestCredential(provider);

    expect(openAuthSession).toHaveBeenCalledWith(
      expect.stringContaining(expectedPrefix),
      "toothnote://auth-callback",
    );
    expect(getAuthParameters()).toEqual({
      ...expectedParameters,
      client_id: `${provider}-client`,
      redirect_uri: `https://api.example.com/auth/${provider}/callback`,
      nonce: expect.any(String),
      state: expect.any(String),
    });
  },
);

it("sends the provider the hexadecimal SHA-256 of the raw nonce", async () => {
  const credential = await requestCredential("google");

  expect(getAuthParameters().nonce).toBe(
    createHash("sha256").update(credential.nonce).digest("hex"),
  );
});

it("uses a new nonce for each attempt", async () => {
  const firstCredential = await requestCredential("google");
  const secondCredential = await requestCredential("google");

  expect(secondCredential.nonce).not.toBe(firstCredential.nonce);
});

it("returns Apple's ID token with its authorization code", async () => {
  mockCallbackRedirect({ id_token: "id-token", code: "apple-code" });

  expect(await requestCredential("apple")).toMatchObject({
    idToken: "id-token",
    code: "apple-code",
  });
});

it("returns null when the browser is closed", async () => {
  openAuthSession.mockResolvedValue({ type: "cancel" });

  expect(await requestCredential("google")).toBeNull();
});

it("returns null when the user cancels on Apple's page", async () => {
  mockCallbackRedirect({ error: "user_cancelled_authorize" });

  expect(await requestCredential("apple")).toBeNull();
});

it.each([
  ["a provider error", { error: "access_denied" }, /denied/],
  ["a mismatched state", { id_token: "id-token", state: "other-state" }, /state/],
  ["no ID token", {}, /no id_token/],
])("rejects a return URL with %s", async (_description, parameters, expectedMessage) => {
  mockCallbackRedirect(parameters);

  await expect(requestCredential("google")).rejects.toThrow(expectedMessage);
});
