import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";

import type { Page } from "@playwright/test";

import { environment } from "./environment";
import { expect, listMail, test } from "./fixtures";
import { answerQuestions, takeAllPhotos } from "./newReportSteps";
import { expectHeading, pressButton } from "./pageActions";

function listPhotoFiles(reportId: string) {
  return readdirSync(environment.photoDirectory).filter((name) => name.startsWith(reportId));
}

/** Signs in from Welcome as `subject`, which is offered as the only test login, and fills in the profile. */
async function signUp(page: Page, providerName: string, subject: string) {
  const login = { subject, email: "jo@example.com", label: "Jo", description: "A test login" };
  await page.route(`${environment.standInUrl}/test-logins`, (route) =>
    route.fulfill({ json: [login] }),
  );
  await pressButton(page, `Continue with ${providerName}`);
  await pressButton(page, /^Jo/);

  await expect(page.getByLabel("Name")).toBeEmpty();
  await expect(page.getByLabel("Contact email")).toHaveValue(login.email);
  await page.getByLabel("Name").fill("Jo Patel");
  await page.getByLabel("Day").pressSequentially("11051990");
  await page.getByRole("checkbox").click();
  await pressButton(page, "Continue");
  await expectHeading(page, "Hello, Jo");
}

test("a first sign-in leads through profile setup to Home, and survives a restart", async ({
  page,
}) => {
  await page.goto("/");
  await signUp(page, "Apple", randomUUID());

  await page.reload();

  await expect(page.getByRole("heading", { name: "Hello, Jo" })).toBeVisible();
});

test("deleting the account removes its photos at once, and signing in again starts empty", async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  await answerQuestions(page, user);
  await takeAllPhotos(page);
  await expect(page.getByRole("button", { name: "Find a clinic" })).toBeVisible();
  const reportId = page.url().replace(/.*\/reports\//, "");
  expect(listPhotoFiles(reportId)).toHaveLength(3);

  await page.goto("/more");
  await pressButton(page, "Delete account");
  await pressButton(page, "Delete my account");

  await expect(page.getByText("Your account and photos have been deleted.")).toBeVisible();
  expect(listPhotoFiles(reportId)).toEqual([]);

  await signUp(page, "Google", user.subject);
  await expect(page.getByText(/1 free report\s+left this month/)).toBeVisible();
  await page.getByRole("tab", { name: "Reports" }).click();
  await expectHeading(page, "No reports yet");
  await page.getByRole("tab", { name: "Bookings" }).click();
  await expectHeading(page, "No requests sent yet");
});

test("a contact message reaches support with the user's address as reply-to", async ({
  page,
  signIn,
}) => {
  const { account } = await signIn();
  await page.goto("/contact");

  await page.getByLabel("Your message").fill("Can I get a copy of my data?");
  await pressButton(page, "Send message");

  await expectHeading(page, "Message sent");
  await expect.poll(listMail).toContainEqual(
    expect.objectContaining({
      replyTo: expect.stringContaining(String(account.email)),
      text: expect.stringContaining("Can I get a copy of my data?"),
    }),
  );
});
