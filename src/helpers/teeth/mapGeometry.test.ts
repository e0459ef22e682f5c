import {
  convertToMapPoint,
  DIRECTION_LABELS,
  findNearestTooth,
  getNumberLabelCenter,
  getToothCenter,
} from "./mapGeometry";
import { FDI_NUMBERS } from "./toothNumbering";

function getLabel(direction) {
  return DIRECTION_LABELS.find((label) => label.direction === direction);
}

it.each([
  [16, "upper", "right"],
  [26, "upper", "left"],
  [36, "lower", "left"],
  [46, "lower", "right"],
])("draws %i in the halves labelled %s and %s", (fdi, arch, side) => {
  const { x, y } = getToothCenter(fdi);

  expect(Math.sign(x)).toBe(Math.sign(getLabel(side).x));
  expect(Math.sign(y)).toBe(Math.sign(getLabel(arch).y));
});

it("finds each tooth from its centre", () => {
  expect(FDI_NUMBERS.map((fdi) => findNearestTooth(getToothCenter(fdi)))).toEqual(FDI_NUMBERS);
});

it("finds each tooth from its number label", () => {
  expect(FDI_NUMBERS.map((fdi) => findNearestTooth(getNumberLabelCenter(fdi)))).toEqual(
    FDI_NUMBERS,
  );
});

it("converts a point in a view that is taller than the map", () => {
  const mapPoint = convertToMapPoint({ x: 163, y: 210 }, { width: 163, height: 400 });

  expect(mapPoint).toEqual({ x: 163, y: 20 });
});
