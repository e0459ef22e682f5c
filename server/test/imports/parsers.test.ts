import { describe, expect, it } from "vitest";
import {
  cleanDisplayText,
  parseAddressLines,
  parseWebsiteUrl,
} from "../../src/features/imports/cleanFields.ts";
import { parseDateColumn } from "../../src/features/imports/files/parseDates.ts";
import { parseWeeklyHours } from "../../src/features/imports/overrides/parseWeeklyHours.ts";

describe("cleanDisplayText", () => {
  it.each([
    ["MCKENNA & O'NEILL DENTAL LTD", "McKenna & O'Neill Dental Ltd"],
    ["THE NHS PRACTICE ON THE GREEN", "The NHS Practice on the Green"],
    ["1ST FLOOR,14B ST JOHN'S RD", "1st Floor, 14B St John's Rd"],
    ["13 THE PARADE", "13 The Parade"],
    ["iSmile by JD", "iSmile by JD"],
  ])("writes %s as %s", (text, expected) => {
    expect(cleanDisplayText(text)).toBe(expected);
  });

  it.each([
    "01134960000",
    "1134960000",
    "(0113) 496 0000",
    "- Tel. 0113-496-0000",
    "+44 (0)113 496 0000",
    "(phone 496000)",
    "07700 900123",
  ])("removes the phone number %s", (phoneNumber) => {
    expect(cleanDisplayText(`Park Dental ${phoneNumber}`)).toBe("Park Dental");
  });

  it.each(["1052-1054 High Road", "Old Telephone Exchange"])("keeps %s", (text) => {
    expect(cleanDisplayText(text)).toBe(text);
  });
});

describe("parseAddressLines", () => {
  it("joins a lone building number to its street", () => {
    expect(parseAddressLines(["95-99,Mill Row,Leeds"])).toEqual(["95-99 Mill Row", "Leeds"]);
  });

  it("omits postcodes, placeholders and repeated lines", () => {
    const fields = ["12 Mill Row, Leeds LS1 4AP", "", "NA", "LEEDS"];

    expect(parseAddressLines(fields)).toEqual(["12 Mill Row", "Leeds"]);
  });
});

describe("parseWebsiteUrl", () => {
  it.each(["javascript:alert(1)", "tel:01134960000", "https://desk@example.com", "none"])(
    "returns null for %s",
    (text) => {
      expect(parseWebsiteUrl(text)).toBeNull();
    },
  );
});

describe("parseWeeklyHours", () => {
  it.each([
    ["Mon-Tue 09:00-17:30", ["1 09:00-17:30", "2 09:00-17:30"]],
    ["Monday: 9.00 – 13.00, 14.00 – 17.30", ["1 09:00-13:00", "1 14:00-17:30"]],
    ["Wed, Fri 9am to 12:30pm; Sun closed", ["3 09:00-12:30", "5 09:00-12:30"]],
    ["Sat-Sun 00:00-24:00", ["0 00:00-24:00", "6 00:00-24:00"]],
    ["Mon 9-5", ["1 09:00-17:00"]],
    ["Mon 0830-1730", ["1 08:30-17:30"]],
    ["Mon 9:00-12:30, 1:30-5:00", ["1 09:00-12:30", "1 13:30-17:00"]],
    ["Mon 2:00-5:30pm", ["1 14:00-17:30"]],
    ["Mon 9am-5pm Sat and Sun 10am-1pm", ["0 10:00-13:00", "1 09:00-17:00", "6 10:00-13:00"]],
    ["Mon-Wed 09:00-17:00; Tue closed", ["1 09:00-17:00", "3 09:00-17:00"]],
  ])("parses %s", (text, expected) => {
    const hours = parseWeeklyHours(text);

    expect(hours?.map(({ day, open, close }) => `${day} ${open}-${close}`)).toEqual(expected);
  });

  it.each([
    "09:00-17:00",
    "Mon",
    "Mon 8-7",
    "Mon 9-5, closed Tue, Wed 9-1",
    "Mon-Fri 09:00-17:00; Fri 09:00-13:00",
    "Mon 09:00-25:00",
    "Mun 09:00-17:00",
  ])("rejects %s", (text) => {
    expect(parseWeeklyHours(text)).toBeUndefined();
  });
});

describe("parseDateColumn", () => {
  it.each([
    [["2026-07-01"]],
    [["2026-07-01 00:00:00"]],
    [["1 July 2026"]],
    [["01-JUL-26"]],
    [["1 Jul 2026", "2026-07-02", "13/07/2026"]],
    [["01/07/2026", "13/07/2026"]],
    [["7/1/2026", "7/13/2026"]],
  ])("reads the first of %j as 1 July", (values) => {
    expect(parseDateColumn("date", values).get(values[0])).toBe("2026-07-01");
  });

  it.each([
    [["01/07/2026"], "day and month are ambiguous"],
    [["2026-02-30"], 'has the invalid date "2026-02-30"'],
    [["13/07/2026", "07/13/2026"], "mixes date formats"],
  ])("rejects %j", (values, expectedMessage) => {
    expect(() => parseDateColumn("date", values)).toThrow(expectedMessage);
  });
});
