import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { type CDPSession, expect, type Page } from "@playwright/test";

import { COLORS, type ColorScheme } from "@/tokens/colors";

import { environment } from "./environment";

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };

/** UK numbers in national or international form, and the emergency short code. */
const PHONE_NUMBER_PATTERN = /(?:\+44|\b0)(?:[ ()-]*\d){9,10}\b|(?<![\d(,.])999(?![\d)])/;
const NHS_111_PATTERN = /(?:NHS|call|dial|phone|ring|on)\s+111\b/i;

const cdpSessions = new WeakMap<Page, CDPSession>();

async function emulatePhone(page: Page, { viewport, insets }: typeof REGULAR_PHONE): Promise<void> {
  const session = cdpSessions.get(page) ?? (await page.context().newCDPSession(page));
  cdpSessions.set(page, session);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize(viewport);
}

async function emulateColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page
    .locator(`[style*="${COLORS[colorScheme].page}"]`)
    .first()
    .waitFor({ state: "attached" });
}

/** Resolves once no text has moved for `STABLE_FRAME_COUNT` animation frames. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const STABLE_FRAME_COUNT = 12;
    await document.fonts.ready;
    let previousLayout = "";
    for (let stableCount = 0; stableCount < STABLE_FRAME_COUNT;) {
      await new Promise(requestAnimationFrame);
      const textElements = [...document.querySelectorAll('[dir="auto"]')];
      const layout = textElements.map((element) => element.getBoundingClientRect().top).join();
      stableCount = layout === previousLayout ? stableCount + 1 : 0;
      previousLayout = layout;
    }
  });
}

async function expectNoSeriousViolations(page: Page, label: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(seriousViolations, `axe violations in ${label}`).toEqual([]);
}

async function expectNoPhoneNumber(page: Page, name: string): Promise<void> {
  const text = await page.locator("body").innerText();
  expect.soft(text, `phone number in ${name}`).not.toMatch(PHONE_NUMBER_PATTERN);
  if (new URL(page.url()).pathname !== "/urgent-help") {
    expect.soft(text, `111 outside Urgent help in ${name}`).not.toMatch(NHS_111_PATTERN);
  }
}

/**
 * Writes `<name>.<width>.<scheme>.png` for both phones and colour schemes, and checks the state for
 * accessibility violations and phone numbers. It leaves the page light, at the regular size.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const phone of [SMALL_PHONE, REGULAR_PHONE]) {
    await emulatePhone(page, phone);
    for (const colorScheme of ["dark", "light"] as const) {
      await emulateColorScheme(page, colorScheme);
      await waitForStableLayout(page);
      const label = `${name}.${phone.viewport.width}.${colorScheme}`;
      await page.screenshot({ path: path.join(environment.screenshotDirectory, `${label}.png`) });
      if (phone === REGULAR_PHONE) await expectNoSeriousViolations(page, label);
    }
  }
  await expectNoPhoneNumber(page, name);
}
