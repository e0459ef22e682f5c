import type { Services } from "@/services/services";
import type { SessionTokenStorage } from "@/services/sessionTokenStorage";

function createMemorySessionTokenStorage(): SessionTokenStorage {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (sessionToken) => {
      storedToken = sessionToken;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: "",
    identityProvider: {
      requestCredential: jest.fn(async () => ({ idToken: "id-token", nonce: "raw-nonce" })),
    },
    sessionTokenStorage: createMemorySessionTokenStorage(),
    ...overrides,
  };
}
