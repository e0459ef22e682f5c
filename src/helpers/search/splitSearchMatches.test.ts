import { splitSearchMatches } from "./splitSearchMatches";

it.each([
  ["Park Dental", "park", "[Park] Dental"],
  ["Park Dental", "dent PAR leeds", "[Par]k [Dent]al"],
  ["Sparkle Dental", "park", "Sparkle Dental"],
  ["Dental Care", "de dental", "[Dental] Care"],
  ["St Anne's Surgery", "anne's", "St [Anne]'s Surgery"],
  ["Park (Leeds)", "(lee.*", "Park ([Lee]ds)"],
  ["Park Dental", "%%%", "Park Dental"],
])("marks %p searched by %p as %p", (text, searchText, expectedText) => {
  const segments = splitSearchMatches(text, searchText);

  expect(segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join("")).toBe(
    expectedText,
  );
});
