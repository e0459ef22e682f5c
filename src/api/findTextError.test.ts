import { findTextError } from "./findTextError";
import { ProfileInputSchema } from "./generated/schemas.gen";

const { displayName, email } = ProfileInputSchema.properties;

it.each([
  [" Siân O'Neill\n", undefined],
  ["a".repeat(100), undefined],
  ["a".repeat(101), "tooLong"],
  [" \t", "tooShort"],
  ["Sam\nTaylor", "invalid"],
])("checks the name %j as %s", (text, expectedError) => {
  expect(findTextError(text, displayName)).toBe(expectedError);
});

it.each([
  [" Sam.O'Neill+teeth@Mail.example.co.uk ", undefined],
  ["sam@example", "invalid"],
  ["sam..t@example.com", "invalid"],
  ["sam@example.com, jo@example.com", "invalid"],
])("checks the email %j as %s", (text, expectedError) => {
  expect(findTextError(text, email)).toBe(expectedError);
});
