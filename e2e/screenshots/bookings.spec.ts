import dayjs from "dayjs";

import { buildBookingRequest } from "@test/factories";

import { captureScreen } from "../captureScreen";
import { environment } from "../environment";
import { expect, FAILED_REQUEST_PATTERN, setOffline, test } from "../fixtures";
import { disableLongTimers } from "../pageActions";

const BOOKINGS_URL = `${environment.apiUrl}/bookings`;
const REQUEST_PATH = "/practices/dev-leeds-complete/request";

const BOOKINGS = [
  buildBookingRequest({
    id: "1",
    status: "queued",
    createdAt: dayjs().toISOString(),
    sentAt: null,
    includeSummary: true,
  }),
  buildBookingRequest({
    id: "2",
    practiceName: "Aire Street Dental Care",
    status: "failed",
    note: "",
    createdAt: dayjs().subtract(1, "day").toISOString(),
    sentAt: null,
  }),
  buildBookingRequest({
    id: "3",
    practiceName: "Dr Okafor, Dr Whitaker & Associates Dental and Implant Centre",
    note: "After 5pm suits me. Any day but Tuesday.",
  }),
  buildBookingRequest({ id: "4", practiceName: "Wharfside Dental", note: "" }),
];

test("request form", async ({ page, signIn, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await signIn({ subject: "returning-adult", profile: null });
  await page.goto(REQUEST_PATH);
  await expect(page.getByText("Attach my report summary")).toBeVisible();
  await captureScreen(page, "request");

  await page.getByRole("checkbox", { name: "Mornings" }).click();
  await page.getByRole("switch").click();
  await page.getByRole("checkbox", { name: "I agree" }).click();
  await captureScreen(page, "request-filled");

  await page.getByRole("button", { name: "See what the practice will get" }).click();
  await expect(page.getByText("Dear Park Dental")).toBeVisible();
  await captureScreen(page, "request-preview");
  await page.getByRole("button", { name: "Done" }).click();

  await page.route(BOOKINGS_URL, (route) => route.abort());
  await page.getByRole("button", { name: "Send request" }).click();
  await expect(page.getByText("We couldn't reach Toothnote.")).toBeVisible();
  await captureScreen(page, "request-failed");

  await setOffline(page, true);
  await expect(page.getByText("You need a connection to send a request.")).toBeVisible();
  await captureScreen(page, "request-offline");
});

test("request without a report", async ({ page, signIn }) => {
  await signIn({ profile: { email: "sam@example.com" } });
  await page.goto(REQUEST_PATH);
  await page.getByRole("textbox").fill("I work shifts, so my free days change. ".repeat(8));
  await page.getByRole("button", { name: "Send request" }).click();
  await captureScreen(page, "request-invalid");

  await disableLongTimers(page, 5000);
  await page.getByRole("textbox").fill("Mornings are best, any day but Tuesday.");
  await page.getByRole("checkbox", { name: "I agree" }).click();
  await page.getByRole("button", { name: "Send request" }).click();
  await expect(page.getByText("Your request is on its way")).toBeVisible();
  await captureScreen(page, "bookings-toast");

  await page.goto(REQUEST_PATH);
  await expect(page.getByText("You've already asked")).toBeVisible();
  await captureScreen(page, "request-duplicate");

  await page.goto("/practices/dev-leeds-no-email/request");
  await expect(page.getByText("doesn't take requests")).toBeVisible();
  await captureScreen(page, "request-no-email");
});

test("bookings", async ({ page, signIn, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await signIn();
  await page.route(BOOKINGS_URL, (route) => route.fulfill({ json: BOOKINGS }));
  await page.goto("/bookings");
  await expect(page.getByText("Wharfside Dental")).toBeVisible();
  await captureScreen(page, "bookings");

  await setOffline(page, true);
  await page.reload();
  await expect(page.getByText("You need a connection to resend.")).toBeVisible();
  await captureScreen(page, "bookings-offline");
});

test("no bookings", async ({ page, signIn }) => {
  await signIn();
  await page.goto("/bookings");
  await expect(page.getByText("No requests sent yet")).toBeVisible();
  await captureScreen(page, "bookings-empty");
});
