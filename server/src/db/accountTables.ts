import type { Generated, Selectable } from "kysely";
import type { AuthProvider } from "../features/account/schemas.ts";

export type DailyLimitName = "reportDrafts" | "bookingRequests" | "supportMessages";

export interface AccountTables {
  users: {
    id: Generated<string>;
    authProvider: AuthProvider;
    authSubject: string;
    encryptedRefreshToken: string | null;
    email: string | null;
    displayName: string | null;
    dateOfBirth: string | null;
    healthDataConsentAt: Date | null;
    createdAt: Date;
  };
  sessions: { tokenHash: string; userId: string; lastUsedAt: Date };
  usedNonces: { nonceHash: string; expiresAt: Date };
  dailyUsage: { userId: string; limitName: DailyLimitName; usageDate: string; usageCount: number };
}

export type User = Selectable<AccountTables["users"]>;
