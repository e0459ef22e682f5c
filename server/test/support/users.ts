import { randomUUID } from "node:crypto";
import supertest from "supertest";
import type { Account, ProfileInput } from "../../src/features/account/schemas.ts";
import type { TestServer } from "./testServer.ts";

/** 16 years before TEST_START_TIME. */
export const MINOR_DATE_OF_BIRTH = "2011-01-15";

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** Signs in through the local provider. `api` sends the session token with each request. */
export async function signInTestUser(server: TestServer, subject: string = randomUUID()) {
  const credentials = await server.identityProvider.issueIdToken({ provider: "google", subject });
  const { body } = await server.api.post("/auth/google").send(credentials).expect(200);
  const sessionToken: string = body.sessionToken;
  const id: string = body.account.id;
  const api = supertest.agent(server.url).auth(sessionToken, { type: "bearer" });
  return { id, subject, sessionToken, api };
}

/** Creates a signed-in adult with a complete profile. */
export async function createTestUser(server: TestServer, overrides: Partial<ProfileInput> = {}) {
  const user = await signInTestUser(server);
  const profile: ProfileInput = {
    displayName: "Sam Taylor",
    dateOfBirth: "1990-05-11",
    email: `${user.subject}@example.com`,
    hasHealthDataConsent: true,
    ...overrides,
  };
  const { body } = await user.api.put("/account/profile").send(profile).expect(200);
  const isMinor: boolean = body.isMinor;
  return { ...user, profile, isMinor };
}

export function updateProfile(user: TestUser, changes: Partial<ProfileInput>) {
  return user.api.put("/account/profile").send({ ...user.profile, ...changes });
}

export async function fetchAccount({ api }: Pick<TestUser, "api">): Promise<Account> {
  const { body } = await api.get("/account").expect(200);
  return body;
}
