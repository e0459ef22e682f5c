import dayjs from "dayjs";

import { getOpeningStatus, groupHoursByDay } from "./openingHours";

const MONDAY = "2027-01-04";
const HOURS = [
  { day: 1, open: "14:00", close: "17:30" },
  { day: 1, open: "08:30", close: "13:00" },
  { day: 3, open: "09:00", close: "24:00" },
];

describe("getOpeningStatus", () => {
  it.each([
    [`${MONDAY}T08:29`, false, "Closed until 08:30"],
    [`${MONDAY}T08:30`, true, "Open until 13:00"],
    [`${MONDAY}T13:00`, false, "Closed until 14:00"],
    [`${MONDAY}T17:29`, true, "Open until 17:30"],
    [`${MONDAY}T17:30`, false, "Closed until Wednesday"],
    ["2027-01-06T23:59", true, "Open until 24:00"],
    ["2027-01-09T10:00", false, "Closed until Monday"],
  ])("at %s returns isOpen %s and %p", (now, isOpen, label) => {
    expect(getOpeningStatus(HOURS, dayjs(now))).toEqual({ isOpen, label });
  });

  it("names the same weekday after the week's only interval has closed", () => {
    const status = getOpeningStatus(HOURS.slice(0, 1), dayjs(`${MONDAY}T18:00`));

    expect(status?.label).toBe("Closed until Monday");
  });

  it("returns null when no hours are listed", () => {
    expect(getOpeningStatus([], dayjs(MONDAY))).toBeNull();
  });
});

describe("groupHoursByDay", () => {
  it("starts on Monday, with its intervals in order", () => {
    expect(groupHoursByDay(HOURS, dayjs(MONDAY))[0]).toMatchObject({
      dayName: "Monday",
      intervals: [{ open: "08:30" }, { open: "14:00" }],
    });
  });

  it("marks today by the device's date, not the UTC date", () => {
    const days = groupHoursByDay(HOURS, dayjs("2027-06-05T23:30:00Z"));

    expect(days.filter(({ isToday }) => isToday)).toMatchObject([{ dayName: "Sunday" }]);
  });
});
