import { buildBookingRequest, buildPractice } from "@test/factories";
import dayjs from "dayjs";

import { getRequestBlocker } from "./requestBlocker";

const NEXT_REQUEST_AT = "2026-12-08T12:15:00.000Z";
const WITHIN_WINDOW = dayjs(NEXT_REQUEST_AT).subtract(1, "second");
const booking = buildBookingRequest({ nextRequestAt: NEXT_REQUEST_AT });

it("returns no_booking_email when the practice accepts no requests", () => {
  const practice = buildPractice({ acceptsRequests: false });

  expect(getRequestBlocker(practice, [], WITHIN_WINDOW)).toEqual({ code: "no_booking_email" });
});

it("returns duplicate_booking before nextRequestAt", () => {
  expect(getRequestBlocker(buildPractice(), [booking], WITHIN_WINDOW)).toEqual({
    code: "duplicate_booking",
    nextRequestAt: NEXT_REQUEST_AT,
  });
});

it("returns null from nextRequestAt on", () => {
  expect(getRequestBlocker(buildPractice(), [booking], dayjs(NEXT_REQUEST_AT))).toBeNull();
});

it("ignores a failed request", () => {
  const failedBooking = buildBookingRequest({ status: "failed", nextRequestAt: null });

  expect(getRequestBlocker(buildPractice(), [failedBooking], WITHIN_WINDOW)).toBeNull();
});

it("ignores a request to another practice", () => {
  expect(getRequestBlocker(buildPractice({ id: "1-202" }), [booking], WITHIN_WINDOW)).toBeNull();
});
