import type { Page, Route } from "@playwright/test";

import { captureScreen } from "../captureScreen";
import { environment } from "../environment";
import { expect, FAILED_REQUEST_PATTERN, setOffline, test } from "../fixtures";

async function fillDateOfBirth(page: Page, day: string, month: string, year: number) {
  await page.getByLabel("Day", { exact: true }).fill(day);
  await page.getByLabel("Month", { exact: true }).fill(month);
  await page.getByLabel("Year", { exact: true }).fill(String(year));
}

test("welcome", async ({ page, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "Toothnote" })).toBeVisible();
  await captureScreen(page, "welcome");

  await page.getByRole("button", { name: "Continue with Apple" }).click();
  const firstLogin = page.getByRole("button", { name: /adult/i }).first();
  await expect(firstLogin).toBeVisible();
  await captureScreen(page, "welcome-test-logins");

  const tokenRoute = new Promise<Route>((resolve) => {
    void page.route(`${environment.standInUrl}/id-tokens`, resolve);
  });
  await firstLogin.click();
  await captureScreen(page, "welcome-signing-in");

  await (await tokenRoute).fulfill({ json: { idToken: "invalid", nonce: "invalid" } });
  await expect(page.getByText("We couldn't sign you in.")).toBeVisible();
  await captureScreen(page, "welcome-refused");

  await setOffline(page, true);
  await expect(page.getByText("Connect to the internet to sign in.")).toBeVisible();
  await captureScreen(page, "welcome-offline");
});

test("profile setup", async ({ page, signIn }) => {
  const currentYear = new Date().getFullYear();
  await signIn({ profile: null });
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "About you" })).toBeVisible();
  await captureScreen(page, "profile-setup");

  await fillDateOfBirth(page, "31", "02", 1990);
  await page.getByLabel("Contact email").fill("k2x@privaterelay.appleid.com");
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByText("That date doesn't exist.")).toBeVisible();
  await captureScreen(page, "profile-setup-errors");

  await page.getByLabel("Name").fill("Alex Morgan");
  await page.getByLabel("Contact email").fill("alex@example.com");
  await fillDateOfBirth(page, "01", "01", currentYear - 16);
  await page.getByRole("checkbox").click();
  await captureScreen(page, "profile-setup-under-18");

  await fillDateOfBirth(page, "01", "01", currentYear - 10);
  await captureScreen(page, "profile-setup-under-13");
});

test("profile", async ({ page, signIn }) => {
  await signIn({ profile: { email: "sam@example.com" } });
  await page.goto("/profile");
  await expect(page.getByLabel("Name")).toHaveValue("Sam Taylor");
  await captureScreen(page, "profile");

  await page.getByRole("checkbox").click();
  await captureScreen(page, "profile-consent-withdrawn");

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: "Keep editing" })).toBeVisible();
  await captureScreen(page, "profile-unsaved-changes");
});
