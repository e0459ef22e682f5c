/** The view box of the smile, with the midline at x = 0 and the bite near y = 0. */
export const SMILE_VIEW_BOX = "-130 -80 260 160";
export const SMILE_ASPECT_RATIO = 260 / 160;

export const LIPS_PATH =
  "M-128 -12C-104 -44 -56 -76 -20 -73Q-8 -71 0 -66Q8 -71 20 -73C56 -76 104 -44 128 -12C110 44 64 76 0 76S-110 44 -128 -12Z";

/** `[width, height]` of each visible tooth, from the midline outwards. */
const UPPER_TOOTH_SIZES = [
  [29, 40],
  [23, 35],
  [19, 32],
  [14, 25],
  [11, 19],
] as const;
const LOWER_TOOTH_SIZES = [
  [19, 30],
  [20, 30],
  [19, 29],
  [17, 24],
  [13, 18],
] as const;

const TOOTH_GAP = 2;

/** The bite curves upwards towards the corners of the mouth. */
function computeBiteY(x: number): number {
  return 6 - 0.0013 * x * x;
}

/** `direction` is -1 for a tooth that extends up from the bite, and 1 for one that extends down. */
function createToothPath(left: number, width: number, height: number, direction: number): string {
  const right = left + width;
  const edgeY = computeBiteY(left + width / 2) + direction * TOOTH_GAP;
  const radius = width / 4;
  const cornerY = edgeY + direction * radius;
  const shoulderY = edgeY + direction * height * 0.4;
  const controlY = edgeY + direction * height * 1.2;
  return [
    `M${left + radius} ${edgeY}H${right - radius}Q${right} ${edgeY} ${right} ${cornerY}V${shoulderY}`,
    `C${right} ${controlY} ${left} ${controlY} ${left} ${shoulderY}`,
    `V${cornerY}Q${left} ${edgeY} ${left + radius} ${edgeY}Z`,
  ].join("");
}

function createRowPaths(
  sizes: readonly (readonly [number, number])[],
  direction: number,
): string[] {
  let offset = TOOTH_GAP / 2;
  return sizes.flatMap(([width, height]) => {
    const paths = [offset, -offset - width].map((left) =>
      createToothPath(left, width, height, direction),
    );
    offset += width + TOOTH_GAP;
    return paths;
  });
}

export const SMILE_TEETH_PATH = [
  ...createRowPaths(UPPER_TOOTH_SIZES, -1),
  ...createRowPaths(LOWER_TOOTH_SIZES, 1),
].join("");
