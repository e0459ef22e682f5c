import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

export interface SessionTokenStorage {
  readToken(): Promise<string | null>;
  writeToken(sessionToken: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export const SESSION_TOKEN_KEY = "toothnote.sessionToken";

// The iOS Keychain outlives an uninstall and AsyncStorage does not, so a token without this
// marker belongs to an earlier installation.
const INSTALLATION_MARKER_KEY = "toothnote.hasSession";

export const secureSessionTokenStorage: SessionTokenStorage = {
  async readToken() {
    const hasMarker = (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) !== null;
    return hasMarker ? SecureStore.getItemAsync(SESSION_TOKEN_KEY) : null;
  },

  async writeToken(sessionToken) {
    await SecureStore.setItemAsync(SESSION_TOKEN_KEY, sessionToken, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, "true");
  },

  async deleteToken() {
    await Promise.all([
      AsyncStorage.removeItem(INSTALLATION_MARKER_KEY),
      SecureStore.deleteItemAsync(SESSION_TOKEN_KEY),
    ]);
  },
};
