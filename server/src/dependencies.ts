import type { Logger } from "pino";
import type { Database } from "./db/database.ts";
import type { AppleProvider } from "./features/auth/appleProvider.ts";
import type { GoogleProvider } from "./features/auth/googleProvider.ts";
import type { PhotoStore } from "./features/photos/photoStore.ts";
import type { ReportGenerator } from "./features/reports/generator/reportGenerator.ts";
import type { Mailer } from "./mail/mailer.ts";
import type { Clock } from "./time/clock.ts";

/** The deep link that the app opens its sign-in browser with. */
export const APP_RETURN_URL = "toothnote://auth-callback";

export type RateLimitName = "signIn" | "search" | "write";

export interface Settings {
  /** The only URL that the sign-in callbacks redirect to. */
  appReturnUrl: string;
  supportEmail: string;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  requestsPerMinute: Record<RateLimitName, number>;
}

/** Built once by an entry point, and passed to every route and job. */
export interface Dependencies {
  db: Database;
  clock: Clock;
  logger: Logger;
  photoStore: PhotoStore;
  mailer: Mailer;
  identityProviders: { apple: AppleProvider; google: GoogleProvider };
  settings: Settings;
}

export interface JobDependencies extends Dependencies {
  reportGenerator: ReportGenerator;
}
