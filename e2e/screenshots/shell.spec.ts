import { revokeSession } from "@/api/generated";

import { captureScreen } from "../captureScreen";
import { expect, FAILED_REQUEST_PATTERN, test } from "../fixtures";

test("urgent help", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Urgent help" }).click();
  await captureScreen(page, "urgent-help");

  await page.getByRole("link", { name: "Northern Ireland" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "urgent-help-nations");
});

test("unknown route", async ({ page }) => {
  await page.goto("/no-such-route");
  await expect(page.getByText("We can't find that page")).toBeVisible();
  await captureScreen(page, "shell-unknown-route");
});

test("expired session", async ({ page, signIn, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  const { client } = await signIn();
  await revokeSession({ client });
  await page.goto("/more");
  await expect(page.getByText("You've been signed out.")).toBeVisible();
  await captureScreen(page, "shell-expired-session");
});

test("error boundary", async ({ page, signIn, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(/TypeError/);
  const { account } = await signIn();
  await page.route("**/account", (route) =>
    route.fulfill({ json: { ...account, displayName: 1 } }),
  );
  await page.goto("/more");
  await expect(page.getByText("Toothnote ran into a problem.")).toBeVisible();
  await captureScreen(page, "shell-error-boundary");
});
