import { computeCropRectangle, listResizeSteps } from "./cropGeometry";

it.each([
  { width: 3024, height: 4032, magnification: 1, originX: 0, originY: 504, sidePx: 3024 },
  { width: 4032, height: 3024, magnification: 1, originX: 504, originY: 0, sidePx: 3024 },
  { width: 3024, height: 4032, magnification: 2, originX: 756, originY: 1260, sidePx: 1512 },
  { width: 721, height: 1281, magnification: 2, originX: 180, originY: 460, sidePx: 360 },
])(
  "crops $width by $height at magnification $magnification to the centred $sidePx px",
  ({ magnification, originX, originY, sidePx, ...size }) => {
    expect(computeCropRectangle(size, magnification)).toEqual({
      originX,
      originY,
      width: sidePx,
      height: sidePx,
    });
  },
);

it("reduces a square by at most half at each step", () => {
  expect(listResizeSteps(1280, 128)).toEqual([1024, 512, 256, 128]);
});

it("never enlarges a square", () => {
  expect(listResizeSteps(720, 1280)).toEqual([]);
});
