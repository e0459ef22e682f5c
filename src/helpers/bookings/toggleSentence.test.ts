import { toggleSentence } from "./toggleSentence";

it.each([
  ["", "Mornings suit me."],
  ["Not Tuesday. ", "Not Tuesday. Mornings suit me."],
  ["Mornings suit me.", ""],
  ["Hello.\nNot Tuesday. Mornings suit me. Thanks!", "Hello.\nNot Tuesday. Thanks!"],
])("changes %p to %p", (note, expectedNote) => {
  expect(toggleSentence(note, "Mornings suit me.")).toBe(expectedNote);
});
