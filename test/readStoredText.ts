import AsyncStorage from "@react-native-async-storage/async-storage";

/** Returns every AsyncStorage key and value as one string, to assert on what is stored. */
export async function readStoredText(): Promise<string> {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join("\n");
}
