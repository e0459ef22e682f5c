import type { Page } from "@playwright/test";

import { createBooking } from "@/api/generated";
import { buildPractice } from "@test/factories";

import { captureScreen } from "../captureScreen";
import { environment } from "../environment";
import { expect, FAILED_REQUEST_PATTERN, setOffline, test } from "../fixtures";

async function openSeededPractice(page: Page, state: string): Promise<void> {
  await page.goto(`/practices/dev-leeds-${state}`);
  await expect(page.getByRole("button", { name: "CQC register" })).toBeVisible();
}

test("clinic search", async ({ page, signIn, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await signIn({ subject: "returning-adult", profile: null });
  await page.goto("/clinics");

  for (const [state, searchText, expectedText] of [
    ["idle", "", "Not sure where to go?"],
    ["too-short", "ab", "Type 3 or more characters"],
    ["results", "park leeds", "12 Park Row"],
    ["first-20", "Brightwell", "First 20 shown."],
    ["none-found", "Qwzxv", "No practice by that name"],
  ] as const) {
    await page.getByRole("searchbox").fill(searchText);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `clinics-${state}`);
  }

  await page.getByRole("button", { name: "Clear search" }).click();
  await setOffline(page, true);
  await expect(page.getByText("Search is paused")).toBeVisible();
  await captureScreen(page, "clinics-offline");
});

test("clinic search without a report", async ({ page, signIn }) => {
  await signIn();
  await page.goto("/clinics");
  await expect(page.getByText("Get your free report")).toBeVisible();
  await captureScreen(page, "clinics-no-report");
});

for (const state of ["complete", "split-hours", "no-hours", "register-only"]) {
  test(`clinic page: ${state}`, async ({ page, signIn }) => {
    await signIn();
    await openSeededPractice(page, state);
    await captureScreen(page, `practice-${state}`);

    await page.getByText("Listed by").scrollIntoViewIfNeeded();
    await captureScreen(page, `practice-${state}-details`);
  });
}

test("clinic page map", async ({ page, signIn, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await signIn();
  await openSeededPractice(page, "approximate");
  await captureScreen(page, "practice-approximate");

  await page.route(`${environment.standInUrl}/staticmap?*`, (route) => route.abort());
  await openSeededPractice(page, "no-rating");
  await captureScreen(page, "practice-map-failed");
});

test("clinic page without the request button", async ({ page, signIn }) => {
  const { client } = await signIn();
  await createBooking({
    client,
    body: { practiceId: "dev-leeds-complete", note: "", includeSummary: false, hasConsent: true },
  });
  await openSeededPractice(page, "complete");
  await expect(page.getByRole("button", { name: "See your request" })).toBeVisible();
  await captureScreen(page, "practice-requested");

  await openSeededPractice(page, "no-email");
  await captureScreen(page, "practice-no-email");
});

test("clinic page without data", async ({ page, signIn, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await signIn();
  await page.goto("/practices/unknown");
  await expect(page.getByText("We can't find that practice")).toBeVisible();
  await captureScreen(page, "practice-not-found");

  const json = buildPractice({ isListed: false });
  await page.route(`${environment.apiUrl}/practices/*`, (route) => route.fulfill({ json }));
  await page.reload();
  await expect(page.getByText("no longer on the register")).toBeVisible();
  await captureScreen(page, "practice-not-listed");

  await page.route(`${environment.apiUrl}/practices/*`, () => undefined);
  await page.reload();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "practice-loading");
});
