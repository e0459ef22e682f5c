import { getAgeGroup, parseDateOfBirth, splitIsoDate } from "./dateOfBirth";

const TODAY = "2027-01-09T09:00:00";

function parseFields(text: string) {
  const [day = "", month = "", year = ""] = text.split("/");
  return parseDateOfBirth({ day, month, year }, TODAY);
}

it.each([
  ["01/05/1990", "1990-05-01"],
  [" 1 / 5 / 1990 ", "1990-05-01"],
  ["1/May/1990", "1990-05-01"],
  ["30/SEPT/1990", "1990-09-30"],
  ["29/2/2000", "2000-02-29"],
  ["9/1/2027", "2027-01-09"],
])("parses %s", (text, expectedIsoDate) => {
  expect(parseFields(text)).toEqual({ isoDate: expectedIsoDate });
});

it.each([
  ["/5/1990", "dateIncomplete"],
  ["1/5/90", "yearTooShort"],
  ["29/2/2001", "dateImpossible"],
  ["0/5/1990", "dateImpossible"],
  ["5/13/1990", "dateImpossible"],
  ["1/xyz/1990", "dateImpossible"],
  ["-1/5/1990", "dateImpossible"],
  ["10/1/2027", "dateInFuture"],
  ["1/5/1899", "dateTooEarly"],
])("rejects %s as %s", (text, expectedError) => {
  expect(parseFields(text)).toEqual({ error: expectedError });
});

it.each([
  ["2009-01-09", "adult"],
  ["2009-01-10", "teenager"],
  ["2014-01-09", "teenager"],
  ["2014-01-10", "child"],
])("puts a date of birth of %s in the %s group", (isoDate, expectedGroup) => {
  expect(getAgeGroup(splitIsoDate(isoDate), TODAY)).toBe(expectedGroup);
});
