import { create } from "zustand";

export type SessionEndReason = "signedOut" | "expired" | "accountDeleted";

interface SessionState {
  isRestored: boolean;
  sessionToken: string | null;
  /** Why the last session ended, if it ended since launch. */
  endReason: SessionEndReason | null;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  sessionToken: null,
  endReason: null,
}));

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.sessionToken !== null);
}
