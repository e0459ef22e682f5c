import { revokeSession } from "@/api/generated";
import { FONT_SIZES } from "@/tokens/scales";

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

// A browser has no font scale, so this doubles the text itself, without the app's scaling caps.
test("text at 200%", async ({ page, signIn }) => {
  await signIn({ profile: { email: "sam@example.com" } });
  for (const routeName of ["profile", "urgent-help"]) {
    await page.goto(`/${routeName}`);
    await expect(page.getByRole("button", { name: /Save changes|Call 111/ })).toBeVisible();
    const rules = Object.entries(FONT_SIZES).map(
      ([name, [fontSize, lineHeight]]) =>
        `.text-${name} { font-size: calc(2 * ${fontSize}); line-height: calc(2 * ${lineHeight}); }`,
    );
    await page.addStyleTag({ content: `${rules.join("")} #root input { font-size: 32px; }` });
    await captureScreen(page, `${routeName}-large-text`);
  }
});
