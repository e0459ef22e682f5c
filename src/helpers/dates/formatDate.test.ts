import { formatLongDate, formatRelativeDateTime } from "./formatDate";

it("keeps the calendar day of a date without a time", () => {
  expect(formatLongDate("1975-05-11")).toBe("11 May 1975");
});

it.each([
  ["2026-06-30T23:30:00Z", "Today at 00:30"],
  ["2026-06-30T22:59:00Z", "Yesterday at 23:59"],
  ["2026-06-29T11:15:00Z", "29 Jun 2026 at 12:15"],
])("formats %s relative to 1 July in British Summer Time", (timestamp, expectedText) => {
  expect(formatRelativeDateTime(timestamp, "2026-07-01T08:00:00Z")).toBe(expectedText);
});
