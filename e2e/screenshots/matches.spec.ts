import type { Page } from "@playwright/test";

import { captureScreen } from "../captureScreen";
import { environment } from "../environment";
import { expect, FAILED_REQUEST_PATTERN, setOffline, test } from "../fixtures";

const MATCHES_URL = `${environment.apiUrl}/matches?*`;

async function choosePlace(page: Page, name: string): Promise<void> {
  await page.getByRole("searchbox").fill(name);
  await page.getByRole("button", { name }).first().click();
}

async function openMatches(page: Page, placeName: string): Promise<void> {
  await choosePlace(page, placeName);
  await page.getByRole("button", { name: "Show matches" }).click();
}

test.beforeEach(async ({ page, signIn }) => {
  await signIn({ subject: "returning-adult", profile: null });
  await page.goto("/clinics");
  await page.getByRole("button", { name: "Find a clinic" }).click();
  await expect(page.getByText("Where should we look?")).toBeVisible();
});

test("place search", async ({ page }) => {
  await captureScreen(page, "location-idle");

  await page.getByRole("searchbox").fill("L");
  await captureScreen(page, "location-too-short");

  await page.getByRole("searchbox").fill("Newp");
  await expect(page.getByRole("button", { name: "Newport" }).first()).toBeVisible();
  await captureScreen(page, "location-suggestions");

  await page.getByRole("searchbox").fill("Qwzxv");
  await expect(page.getByText("We can't find that place")).toBeVisible();
  await captureScreen(page, "location-none-found");
});

test("confirmation and matches", async ({ page }) => {
  await choosePlace(page, "Leeds");
  await captureScreen(page, "location-confirm");

  await page.getByRole("button", { name: "Show matches" }).click();
  await expect(page.getByText("Near Leeds")).toBeVisible();
  await captureScreen(page, "matches");
});

test("change of priority", async ({ page }) => {
  await openMatches(page, "Leeds");
  await page.getByRole("button", { name: "Change place or priority" }).click();
  await page.getByRole("radio", { name: "Treatment offered" }).click();
  await captureScreen(page, "location-treatment-picker");

  await page.getByRole("radio", { name: "Implants" }).click();
  await page.getByRole("button", { name: "Show matches" }).click();
  await expect(page.getByText("then implants")).toBeVisible();
  await captureScreen(page, "matches-treatment");
});

test("remembered place", async ({ page, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  const locationUrl = page.url();
  await openMatches(page, "Harrogate");
  await expect(page.getByText("Near Harrogate")).toBeVisible();
  await page.goto(locationUrl);
  await expect(page.getByText("Last time you looked near")).toBeVisible();
  await captureScreen(page, "location-remembered");

  await setOffline(page, true);
  await expect(page.getByText("You need a connection to see matches.")).toBeVisible();
  await captureScreen(page, "location-offline");
});

test("remote places", async ({ page }) => {
  await openMatches(page, "Ullapool");
  await expect(page.getByText("We looked further.")).toBeVisible();
  await captureScreen(page, "matches-widened");

  await page.route(MATCHES_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), matches: [] } });
  });
  await page.reload();
  await expect(page.getByText("No practices within 50 km")).toBeVisible();
  await captureScreen(page, "matches-none");
});

test("matches loading and failure", async ({ page, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await page.route(MATCHES_URL, () => undefined);
  await openMatches(page, "Leeds");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "matches-loading");

  await page.route(MATCHES_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "matches-error");
});
