import dayjs from "dayjs";

import { listBookings, listReports } from "@/api/generated";

import { expect, FAILED_REQUEST_PATTERN, setOffline, test } from "./fixtures";
import { expectHeading } from "./pageActions";

test("Home, every report and Bookings open on an offline cold start six weeks later", async ({
  page,
  signIn,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  const { client } = await signIn({ subject: "returning-adult", profile: null });
  const { data: reports } = await listReports({ client });
  const { data: bookings } = await listBookings({ client });
  expect(reports.length).toBeGreaterThan(1);
  expect(bookings.length).toBeGreaterThan(0);
  await page.goto("/", { waitUntil: "networkidle" });
  await expectHeading(page, "Hello, Sam");
  for (const { id } of [...reports, ...bookings]) {
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(id);
  }

  await setOffline(page, true);
  await page.clock.setSystemTime(dayjs().add(6, "week").toDate());
  await page.reload();

  await expect(page.getByText("You're offline.")).toBeVisible();
  await expectHeading(page, "Hello, Sam");
  await expect(page.getByRole("button", { name: "Start report" })).toBeDisabled();
  await page.getByRole("tab", { name: "Bookings" }).click();
  for (const { practiceName } of bookings) {
    await expect(page.getByText(practiceName).first()).toBeVisible();
  }
  for (const { id, findings } of reports) {
    await page.goto(`/reports/${id}`);
    for (const finding of findings) await expect(page.getByText(finding)).toBeVisible();
  }
});
