import type { OpeningInterval } from "./schemas.ts";

export interface NhsAcceptance {
  isAccepting: boolean;
  confirmedOn: string | null;
}

/**
 * What one source says about a practice, beyond its register entry. An absent property defers to
 * the sources of lower precedence; null or an empty array overrides them with "no value".
 */
export interface PracticeDetails {
  bookingEmail?: { address: string; expiresOn: string | null } | null;
  hours?: OpeningInterval[];
  treatments?: string[];
  nhsAdults?: NhsAcceptance | null;
  nhsChildren?: NhsAcceptance | null;
  isReferralOnly?: boolean;
  googleRating?: number | null;
  ratingCount?: number | null;
}
