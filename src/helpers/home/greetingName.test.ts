import { getGreetingName } from "./greetingName";

it.each([
  ["Sam Taylor", "Sam"],
  ["Sam", "Sam"],
  ["  Mary-Jane   O'Neill ", "Mary-Jane"],
  ["Dr. Priya Patel", "Priya"],
  ["Mrs Patel", "Mrs Patel"],
])("greets %j as %s", (displayName, expectedName) => {
  expect(getGreetingName(displayName)).toBe(expectedName);
});
