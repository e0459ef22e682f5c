import { readStoredText } from "@test/readStoredText";
import { buildAccount } from "@test/factories";
import { createTestServices } from "@test/testServices";

import { restoreSession, startSession } from "@/stores/sessionLifecycle";
import { useSessionStore } from "@/stores/sessionStore";

import { secureSessionTokenStorage, SESSION_TOKEN_KEY } from "./sessionTokenStorage";

const mockKeychain = new Map<string, string>();

jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));

const services = createTestServices({ sessionTokenStorage: secureSessionTokenStorage });

beforeEach(() => mockKeychain.clear());

it("keeps the token alone in the secure store, and nowhere else", async () => {
  await startSession(services, { sessionToken: "secret-token", account: buildAccount() });

  expect([...mockKeychain.values()]).toEqual(["secret-token"]);
  expect(await readStoredText()).not.toContain("secret-token");
});

it("restores the token on a later launch", async () => {
  await secureSessionTokenStorage.writeToken("secret-token");

  await restoreSession(services);

  expect(useSessionStore.getState().sessionToken).toBe("secret-token");
});

it("deletes a token that outlived an earlier installation", async () => {
  mockKeychain.set(SESSION_TOKEN_KEY, "stale-token");

  await restoreSession(services);

  expect(useSessionStore.getState().sessionToken).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
