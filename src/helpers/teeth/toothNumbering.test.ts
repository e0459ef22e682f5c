import { getToothName } from "./toothLabels";
import { getAdjacentTooth, getUkNotation } from "./toothNumbering";

it.each([
  [11, "UR1", "Upper right central incisor"],
  [24, "UL4", "Upper left first premolar"],
  [36, "LL6", "Lower left first molar"],
  [48, "LR8", "Lower right wisdom tooth"],
])("names FDI %i as %s, %s", (fdi, expectedNotation, expectedName) => {
  expect([getUkNotation(fdi), getToothName(fdi)]).toEqual([expectedNotation, expectedName]);
});

it.each([
  [11, 21],
  [28, 38],
  [31, 41],
  [48, 18],
])("steps between %i and its clockwise neighbour %i", (fdi, clockwiseFdi) => {
  expect(getAdjacentTooth(fdi, 1)).toBe(clockwiseFdi);
  expect(getAdjacentTooth(clockwiseFdi, -1)).toBe(fdi);
});
