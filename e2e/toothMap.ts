import type { Page } from "@playwright/test";

/** Taps the map on the number printed beside tooth `fdi`, which is outside every crown. */
export async function tapTooth(page: Page, fdi: number): Promise<void> {
  const numberLabel = page.getByRole("img", { name: /^Tooth map/ }).getByText(String(fdi));
  // The label takes no pointer events itself, which fails Playwright's hit-target check.
  await numberLabel.click({ force: true });
  await page.getByRole("dialog").waitFor();
}
