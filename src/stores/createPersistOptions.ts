import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage, type PersistOptions } from "zustand/middleware";

/** A store whose shape changes overrides `version` and adds `migrate`. */
export function createPersistOptions<State>(name: string): PersistOptions<State> {
  return { name: `toothnote.${name}`, version: 1, storage: createJSONStorage(() => AsyncStorage) };
}
