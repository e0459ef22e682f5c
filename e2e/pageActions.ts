import { expect, type Page } from "@playwright/test";

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

export function expectHeading(page: Page, name: string | RegExp): Promise<void> {
  return expect(page.getByRole("heading", { name })).toBeVisible();
}

/** Drops each later timer of `minDelayMs` or more until the next page load, to hold a timed state. */
export async function disableLongTimers(page: Page, minDelayMs: number): Promise<void> {
  await page.evaluate(`{
    const startTimer = window.setTimeout;
    window.setTimeout = (...args) => (args[1] >= ${minDelayMs} ? 0 : startTimer(...args));
    undefined;
  }`);
}
