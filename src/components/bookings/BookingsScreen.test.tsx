import { advanceTimers } from "@test/advanceTimers";
import { apiMock, buildProblem, replyNever } from "@test/apiMock";
import { buildBookingRequest } from "@test/factories";
import { setOnline } from "@test/network";
import { pressButton } from "@test/pressButton";
import { renderScreen } from "@test/render";
import { screen, userEvent } from "@testing-library/react-native";

import type { BookingRequest } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { queryKeys } from "@/api/queryKeys";

import { BookingsScreen } from "./BookingsScreen";

const SENT_BOOKING = buildBookingRequest();
const QUEUED_BOOKING = buildBookingRequest({ status: "queued", sentAt: null });
const FAILED_BOOKING = buildBookingRequest({ status: "failed", sentAt: null, nextRequestAt: null });
const RESEND_URL = `/bookings/${FAILED_BOOKING.id}/resend`;

function renderBookings(bookings?: BookingRequest[]) {
  if (bookings) apiMock.onGet("/bookings").reply(200, bookings);
  return renderScreen(<BookingsScreen />);
}

function findResendButton() {
  return screen.findByRole("button", { name: "Resend to Park Dental" });
}

it("points to the Clinics tab when there are no requests", async () => {
  await renderBookings([]);
  expect(await screen.findByText("No requests sent yet")).toBeOnTheScreen();

  await pressButton("Find a clinic");

  expect(screen).toHavePathname("/clinics");
});

it("lists a sent request with its timestamp and status", async () => {
  await renderBookings([SENT_BOOKING]);

  expect(await screen.findByRole("button", { name: /Park Dental/ })).toHaveTextContent(
    /7 Dec 2026 at 12:15.*Sent/,
  );
});

it("says that a request is not yet an appointment", async () => {
  await renderBookings([SENT_BOOKING]);

  expect(await screen.findByText(/A request is not yet an appointment/)).toBeOnTheScreen();
});

it("opens a request's practice", async () => {
  await renderBookings([SENT_BOOKING]);

  await userEvent.press(await screen.findByText("Park Dental"));

  expect(screen).toHavePathname("/practices/1-101");
});

it("polls a queued request until it is sent", async () => {
  apiMock.onGet("/bookings").replyOnce(200, [QUEUED_BOOKING]);
  await renderBookings([SENT_BOOKING]);
  expect(await screen.findByText("Sending")).toBeOnTheScreen();

  await advanceTimers(10_000);

  expect(screen.getByText("Sent")).toBeOnTheScreen();
  expect(apiMock.history.get.filter(({ url }) => url === "/bookings")).toHaveLength(2);
});

it("queues a failed request again on Resend", async () => {
  apiMock.onGet("/bookings").replyOnce(200, [FAILED_BOOKING]).onGet("/bookings").reply(replyNever);
  apiMock.onPost(RESEND_URL).reply(200, QUEUED_BOOKING);
  await renderBookings();

  await userEvent.press(await findResendButton());

  expect(await screen.findByText("Sending")).toBeOnTheScreen();
  expect(screen.queryByText("Not sent")).not.toBeOnTheScreen();
});

it("shows why Resend was refused", async () => {
  apiMock
    .onPost(RESEND_URL)
    .reply(409, buildProblem("duplicate_booking", { nextRequestAt: "2027-01-10T09:41:00.000Z" }));
  await renderBookings([FAILED_BOOKING]);

  await userEvent.press(await findResendButton());

  expect(await screen.findByRole("alert")).toHaveTextContent(/from 10 Jan 2027 at 09:41/);
});

it("opens from the cache while offline, with Resend disabled", async () => {
  queryClient.setQueryData(queryKeys.bookings, [FAILED_BOOKING]);
  setOnline(false);

  await renderBookings();

  expect(await findResendButton()).toBeDisabled();
  expect(screen.getByText("You need a connection to resend.")).toBeOnTheScreen();
});

it("shows a skeleton while loading", async () => {
  apiMock.onGet("/bookings").reply(replyNever);

  await renderBookings();

  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
});

it("loads on Retry after an error", async () => {
  apiMock.onGet("/bookings").networkErrorOnce();
  await renderBookings([SENT_BOOKING]);

  await pressButton("Retry");

  expect(await screen.findByText("Park Dental")).toBeOnTheScreen();
});

it("mounts only the first rows of 500 requests", async () => {
  await renderBookings(
    Array.from({ length: 500 }, (_, index) => buildBookingRequest({ id: String(index) })),
  );

  expect((await screen.findAllByText("Park Dental")).length).toBeLessThan(30);
});
