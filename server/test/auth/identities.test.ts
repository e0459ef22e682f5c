import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import type { IdTokenRequest } from "../../dev/standIns/identityProvider.ts";
import { sendInParallel } from "../support/concurrency.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";

const server = await startTestServer();

async function signIn(overrides: Partial<IdTokenRequest> = {}, claims?: object) {
  const request: IdTokenRequest = {
    provider: "apple",
    subject: randomUUID(),
    email: "sam@example.com",
    ...overrides,
  };
  const credentials = await server.identityProvider.issueIdToken(request, claims);
  const { body } = await server.api.post(`/auth/${request.provider}`).send(credentials).expect(200);
  return body.account;
}

describe("the account of an identity", () => {
  it("starts without a profile or consent", async () => {
    expect(await signIn()).toMatchObject({
      isProfileComplete: false,
      hasHealthDataConsent: false,
      displayName: null,
      dateOfBirth: null,
    });
  });

  it("is created once by 50 parallel first sign-ins", async () => {
    const subject = randomUUID();

    const accounts = await sendInParallel(() => signIn({ subject }));

    expect(new Set(accounts.map(({ id }) => id)).size).toBe(1);
  });

  it("is not shared with another subject that has the same email", async () => {
    expect((await signIn()).id).not.toBe((await signIn()).id);
  });

  it("is not shared with the same subject at the other provider", async () => {
    const subject = randomUUID();

    const appleAccount = await signIn({ provider: "apple", subject });
    const googleAccount = await signIn({ provider: "google", subject });

    expect(appleAccount.id).not.toBe(googleAccount.id);
  });

  it("keeps the contact email from the profile on a later sign-in", async () => {
    const { id, subject, profile } = await createTestUser(server);

    const account = await signIn({ provider: "google", subject, email: "other@example.com" });

    expect(account).toMatchObject({ id, email: profile.email });
  });
});

describe("the prefilled email", () => {
  it.each([true, "true"])("is the token's when email_verified is %j", async (isVerified) => {
    expect((await signIn({}, { email_verified: isVerified })).email).toBe("sam@example.com");
  });

  it.each([false, "false", undefined])("is null when email_verified is %j", async (isVerified) => {
    expect((await signIn({}, { email_verified: isVerified })).email).toBeNull();
  });

  it.each([undefined, "x1@privaterelay.appleid.com", "x1@private.icloud.com"])(
    "is null when the email claim is %s",
    async (email) => {
      expect((await signIn({ email })).email).toBeNull();
    },
  );
});
