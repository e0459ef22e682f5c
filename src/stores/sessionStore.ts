import { create } from "zustand";

interface SessionState {
  isRestored: boolean;
  sessionToken: string | null;
  /** True after the server rejected the last session's token. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  sessionToken: null,
  hasExpired: false,
}));

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.sessionToken !== null);
}
