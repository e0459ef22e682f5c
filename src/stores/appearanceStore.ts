import { create } from "zustand";
import { persist } from "zustand/middleware";

import { createPersistOptions } from "./createPersistOptions";

export const APPEARANCES = ["system", "light", "dark"] as const;
export type Appearance = (typeof APPEARANCES)[number];

interface AppearanceState {
  appearance: Appearance;
}

/** A device setting: it outlives sign-out. */
export const useAppearanceStore = create<AppearanceState>()(
  persist((): AppearanceState => ({ appearance: "system" }), createPersistOptions("appearance")),
);

export function setAppearance(appearance: Appearance): void {
  useAppearanceStore.setState({ appearance });
}
