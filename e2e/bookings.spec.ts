import type { Page } from "@playwright/test";

import { listBookings } from "@/api/generated";

import { expect, listMail, test } from "./fixtures";

const PRACTICE_PATH = "/practices/dev-leeds-complete";

async function sendRequest(page: Page, note: string): Promise<void> {
  await page.goto(PRACTICE_PATH);
  await page.getByRole("button", { name: "Request appointment" }).click();
  await page.getByRole("textbox", { name: "When suits you?" }).fill(note);
  await page.getByRole("checkbox", { name: /^I agree/ }).click();
  await page.getByRole("button", { name: "Send request" }).click();
  await expect(page.getByRole("tab", { name: "Bookings", selected: true })).toBeVisible();
}

test("emails a request with the user's address as reply-to and lists it as sent", async ({
  page,
  signIn,
}) => {
  const { account } = await signIn();

  await sendRequest(page, "Any day but Tuesday.");

  await expect(
    page.getByRole("button", { name: /^Park Dental Today at \d\d:\d\d Sent/ }),
  ).toBeVisible();
  expect((await listMail()).filter(({ replyTo }) => replyTo === account.email)).toMatchObject([
    { to: "park-dental@example.com", text: expect.stringContaining("Any day but Tuesday.") },
  ]);
});

test("blocks a second request to a practice within 24 hours, with a message", async ({
  page,
  signIn,
}) => {
  const { client } = await signIn();
  const message = page.getByText("You've already asked this practice in the last 24 hours.");
  await sendRequest(page, "Mornings, please.");

  await page.getByRole("button", { name: /^Park Dental/ }).click();
  await expect(message).toBeVisible();
  await expect(page.getByRole("button", { name: "Request appointment" })).toBeHidden();

  await page.goto(`${PRACTICE_PATH}/request`);
  await expect(message).toBeVisible();
  await expect(page.getByRole("button", { name: "Send request" })).toBeDisabled();
  expect((await listBookings({ client })).data).toHaveLength(1);
});
