import { captureScreen } from "../captureScreen";
import { environment } from "../environment";
import { expect, FAILED_REQUEST_PATTERN, setOffline, test } from "../fixtures";

test.beforeEach(async ({ page, signIn }) => {
  await signIn({ profile: { email: "sam@example.com" } });
  await page.goto("/more");
  await expect(page.getByText("Sam Taylor")).toBeVisible();
});

test("more", async ({ page }) => {
  await captureScreen(page, "more");

  await page.getByRole("button", { name: "Appearance" }).click();
  await captureScreen(page, "more-appearance");
  await page.getByRole("button", { name: "Done" }).click();

  await page.getByRole("button", { name: "Sign out" }).click();
  await captureScreen(page, "more-sign-out");
});

test("account deletion", async ({ page, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await page.getByRole("button", { name: "Delete account" }).click();
  await captureScreen(page, "more-delete-account");

  await page.route(`${environment.apiUrl}/account`, (route) => route.abort(), { times: 1 });
  await page.getByRole("button", { name: "Delete my account" }).click();
  await expect(page.getByText("The deletion didn't finish.")).toBeVisible();
  await captureScreen(page, "more-delete-account-failed");

  await page.getByRole("button", { name: "Delete my account" }).click();
  await expect(page.getByText("have been deleted")).toBeVisible();
  await captureScreen(page, "welcome-account-deleted");
});

test("feedback", async ({ page, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await page.getByRole("button", { name: "Feedback" }).click();
  await page.getByRole("button", { name: "Send feedback" }).click();
  await captureScreen(page, "feedback-empty");

  await page.getByLabel("Your feedback").fill("The tooth map made it easy to talk to my dentist.");
  await page.route(`${environment.apiUrl}/feedback`, (route) => route.abort(), { times: 1 });
  await page.getByRole("button", { name: "Send feedback" }).click();
  await expect(page.getByText("We couldn't reach Toothnote.")).toBeVisible();
  await captureScreen(page, "feedback-failed");

  await page.getByRole("button", { name: "Send feedback" }).click();
  await expect(page.getByRole("heading", { name: "Thank you" })).toBeVisible();
  await captureScreen(page, "feedback-sent");
});

test("contact", async ({ page, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await page.getByRole("button", { name: "Contact" }).click();
  await captureScreen(page, "contact");

  await setOffline(page, true);
  await expect(page.getByText("Connect to the internet to send this.")).toBeVisible();
  await captureScreen(page, "contact-offline");
});

test("about", async ({ page }) => {
  await page.getByRole("button", { name: "About" }).click();
  await captureScreen(page, "about");

  await page.getByRole("button", { name: "Contact a real person" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "about-privacy");

  await page.getByRole("button", { name: "Data credits" }).click();
  await captureScreen(page, "about-credits");
});
