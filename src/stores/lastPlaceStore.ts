import { create } from "zustand";
import { persist } from "zustand/middleware";

import type { Place } from "@/api/generated";

import { createPersistOptions } from "./createPersistOptions";

interface LastPlaceState {
  lastPlace: Place | null;
}

/** The place that the user last confirmed in the location step. */
export const useLastPlaceStore = create<LastPlaceState>()(
  persist((): LastPlaceState => ({ lastPlace: null }), createPersistOptions("lastPlace")),
);

export function setLastPlace(lastPlace: Place | null): void {
  useLastPlaceStore.setState({ lastPlace });
}
