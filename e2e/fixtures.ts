import { randomUUID } from "node:crypto";

import { test as baseTest, expect, type Page } from "@playwright/test";
import axios from "axios";

import { type Account, type ProfileInput, signInWithGoogle, updateProfile } from "@/api/generated";
import { type Client, createClient } from "@/api/generated/client";

import { environment } from "./environment";

export { expect };

export interface TestUser {
  subject: string;
  sessionToken: string;
  account: Account;
  /** Authenticates generated SDK calls as this user: `listReports({ client })`. */
  client: Client;
}

interface TestUserOptions {
  /** Defaults to a new random subject, which makes a new account. */
  subject?: string;
  /** Null leaves the profile incomplete. */
  profile?: Partial<ProfileInput> | null;
}

interface Mail {
  to: string;
  replyTo: string;
  subject: string;
  text: string;
}

interface Fixtures {
  /** Console errors that the test provokes. Push a pattern before provoking one. */
  expectedConsoleErrors: RegExp[];
  /** Creates a user and stores their session in the page. Follow it with `page.goto`. */
  signIn: (options?: TestUserOptions) => Promise<TestUser>;
}

export const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

async function createTestUser({
  subject = randomUUID(),
  profile = {},
}: TestUserOptions): Promise<TestUser> {
  const email = profile?.email ?? `sam.${subject.slice(0, 6)}@example.com`;
  const { data: credential } = await axios.post(`${environment.standInUrl}/id-tokens`, {
    provider: "google",
    subject,
    email,
  });
  const client = createClient({ baseURL: environment.apiUrl, throwOnError: true });
  const { data: session } = await signInWithGoogle({ client, body: credential });
  client.setConfig({ auth: session.sessionToken });
  if (profile === null) return { ...session, subject, client };

  const { data: account } = await updateProfile({
    client,
    body: {
      displayName: "Sam Taylor",
      dateOfBirth: "1990-05-11",
      email,
      hasHealthDataConsent: true,
      ...profile,
    },
  });
  return { ...session, account, subject, client };
}

export async function listMail(): Promise<Mail[]> {
  return (await axios.get<Mail[]>(`${environment.standInUrl}/mail`)).data;
}

/** Makes the API unreachable and NetInfo report so. The export still loads, as an installed app does. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const apiPattern = `${environment.apiUrl}/**`;
  if (isOffline) await page.route(apiPattern, (route) => route.abort("internetdisconnected"));
  else await page.unroute(apiPattern);
  await page.evaluate('navigator.connection.dispatchEvent(new Event("change"))');
}

export const test = baseTest.extend<Fixtures>({
  storageState: {
    cookies: [],
    origins: [
      {
        origin: environment.appUrl,
        localStorage: [{ name: "dev.serverPort", value: String(environment.serverPort) }],
      },
    ],
  },

  expectedConsoleErrors: [
    async ({ page }, provide) => {
      const patterns: RegExp[] = [];
      const errors: string[] = [];
      page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
      page.on("console", (message) => {
        if (message.type() === "error") errors.push(`${message.text()} ${message.location().url}`);
      });
      await provide(patterns);
      const unexpectedErrors = errors.filter(
        (error) => !patterns.some((pattern) => pattern.test(error)),
      );
      expect(unexpectedErrors, "console errors").toEqual([]);
    },
    { auto: true },
  ],

  signIn: async ({ page }, provide) => {
    await provide(async (options = {}) => {
      const user = await createTestUser(options);
      // Any document of the app's origin gives access to its localStorage.
      await page.goto("/metadata.json");
      await page.evaluate(
        (token) => localStorage.setItem("dev.sessionToken", token),
        user.sessionToken,
      );
      return user;
    });
  },
});
