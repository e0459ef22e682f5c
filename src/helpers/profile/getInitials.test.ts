import { getInitials } from "./getInitials";

it.each([
  ["Sam Taylor", "ST"],
  [" mary  jane  ó'Neill ", "MÓ"],
  ["Cher", "C"],
  ["🦷 Fairy", "🦷F"],
  ["", ""],
])("abbreviates %j to %j", (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
