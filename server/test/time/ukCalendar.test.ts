import { expect, it } from "vitest";
import { getPeriodMonth, getResetDate, getUkDate, isMinorAt } from "../../src/time/ukCalendar.ts";

it.each([
  ["2027-03-27T23:30Z", "2027-03-27"],
  ["2027-03-28T23:30Z", "2027-03-29"],
  ["2027-10-30T23:30Z", "2027-10-31"],
  ["2027-10-31T23:30Z", "2027-10-31"],
])("gives %s, near a clock change, the UK date %s", (instant, expectedDate) => {
  expect(getUkDate(new Date(instant))).toBe(expectedDate);
});

it.each([
  ["2026-06-30T22:59Z", "2026-06"],
  ["2026-06-30T23:30Z", "2026-07"],
  ["2026-12-31T23:30Z", "2026-12"],
  ["2028-02-29T23:59Z", "2028-02"],
])("puts %s in periodMonth %s", (instant, expectedMonth) => {
  expect(getPeriodMonth(new Date(instant))).toBe(expectedMonth);
});

it.each([
  ["2026-12", "2027-01-01"],
  ["2028-02", "2028-03-01"],
])("resets the allowance of %s on %s", (periodMonth, expectedDate) => {
  expect(getResetDate(periodMonth)).toBe(expectedDate);
});

it("makes someone born on 29 February an adult on 1 March", () => {
  expect(isMinorAt("2008-02-29", new Date("2026-02-28T23:59Z"))).toBe(true);
  expect(isMinorAt("2008-02-29", new Date("2026-03-01T00:00Z"))).toBe(false);
});
