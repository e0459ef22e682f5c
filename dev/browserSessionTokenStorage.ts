import AsyncStorage from "@react-native-async-storage/async-storage";

import type { SessionTokenStorage } from "@/services/sessionTokenStorage";

const STORAGE_KEY = "dev.sessionToken";

export const browserSessionTokenStorage: SessionTokenStorage = {
  readToken: () => AsyncStorage.getItem(STORAGE_KEY),
  writeToken: (sessionToken) => AsyncStorage.setItem(STORAGE_KEY, sessionToken),
  deleteToken: () => AsyncStorage.removeItem(STORAGE_KEY),
};
