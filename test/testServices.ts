import type { Services } from "@/services/services";
import type { SessionTokenStorage } from "@/services/sessionTokenStorage";

import { createFakeCamera, createMemoryPhotoFiles } from "./captureFakes";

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
    camera: createFakeCamera(),
    haptics: { playCue: jest.fn() },
    identityProvider: {
      requestCredential: jest.fn(async () => ({ idToken: "id-token", nonce: "raw-nonce" })),
    },
    pdfSharer: { sharePdf: jest.fn(async () => {}), deletePdfs: jest.fn(async () => {}) },
    photoCropper: {
      cropToSquare: jest.fn(async (_picture, { maxSidePx }) => `file:///cropped/${maxSidePx}.jpg`),
    },
    photoFiles: createMemoryPhotoFiles(),
    sessionTokenStorage: createMemorySessionTokenStorage(),
    staticMap: { getImageSource: jest.fn(() => ({ uri: "https://example.com/map.png" })) },
    ...overrides,
  };
}
