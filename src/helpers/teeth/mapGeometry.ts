import { CROWNS } from "./crowns";
import { type Arch, FDI_NUMBERS, getArch, getPosition, getSide, type Side } from "./toothNumbering";

// Map coordinates have their origin at the centre. As on a dental chart, the view faces the user,
// so the user's left is at positive x.

interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

export const MAP_WIDTH = 326;
export const MAP_HEIGHT = 492;
export const MAP_VIEW_BOX = `${-MAP_WIDTH / 2} ${-MAP_HEIGHT / 2} ${MAP_WIDTH} ${MAP_HEIGHT}`;

export const ARCH_ASPECT_RATIO = 260 / 222;
export const ARCH_VIEW_BOXES: Record<Arch, string> = {
  upper: "-130 -226 260 222",
  lower: "-130 4 260 222",
};

/** The most upright crown, which stands for any tooth in a legend. */
export const LEGEND_FDI = 28;

export const MIDLINE_PATH = "M0-24V24";
export const GUM_WIDTH = 48;
export const GUM_PATHS: Record<Arch, string> = {
  upper: "M-103.5-30A104 186 0 0 1 0-200A104 186 0 0 1 103.5-30",
  lower: "M-103.5 30A104 186 0 0 0 0 200A104 186 0 0 0 103.5 30",
};

const X_SIGNS: Record<Side, number> = { left: 1, right: -1 };
const Y_SIGNS: Record<Arch, number> = { upper: 1, lower: -1 };
const SIDE_LABEL_DISTANCE = 41;
const NUMBER_LABEL_DISTANCE = 36;

export const DIRECTION_LABELS: (Point & { direction: Arch | Side })[] = [
  { direction: "upper", x: 0, y: -104 },
  { direction: "lower", x: 0, y: 104 },
  { direction: "right", x: X_SIGNS.right * SIDE_LABEL_DISTANCE, y: 0 },
  { direction: "left", x: X_SIGNS.left * SIDE_LABEL_DISTANCE, y: 0 },
];

function reflectIntoQuadrant({ x, y }: Point, fdi: number): Point {
  return { x: x * X_SIGNS[getSide(fdi)], y: y * Y_SIGNS[getArch(fdi)] };
}

export function getToothCenter(fdi: number): Point {
  return reflectIntoQuadrant(CROWNS[getPosition(fdi)], fdi);
}

/** Returns a square view box that fits any one crown. */
export function getToothViewBox(fdi: number): string {
  const { x, y } = getToothCenter(fdi);
  return `${x - 20} ${y - 20} 40 40`;
}

/** Returns the centre of the tooth's number, outside the gum on the crown's axis. */
export function getNumberLabelCenter(fdi: number, distance = NUMBER_LABEL_DISTANCE): Point {
  const { x, y, rotationDegrees } = CROWNS[getPosition(fdi)];
  const radians = (rotationDegrees * Math.PI) / 180;
  return reflectIntoQuadrant(
    { x: x + distance * Math.sin(radians), y: y - distance * Math.cos(radians) },
    fdi,
  );
}

/** Returns the SVG transform from the crown's own coordinates to map coordinates. */
export function getCrownTransform(fdi: number): string {
  const { x, y, rotationDegrees } = CROWNS[getPosition(fdi)];
  const scale = reflectIntoQuadrant({ x: 1, y: 1 }, fdi);
  return `scale(${scale.x} ${scale.y}) translate(${x} ${y}) rotate(${rotationDegrees})`;
}

/** Converts a point in a view, which fits and centres the map, to map coordinates. */
export function convertToMapPoint({ x, y }: Point, { width, height }: Size): Point {
  const scale = Math.max(MAP_WIDTH / width, MAP_HEIGHT / height);
  return { x: (x - width / 2) * scale, y: (y - height / 2) * scale };
}

/** Returns the FDI number of the tooth whose centre is nearest to `point`. */
export function findNearestTooth(point: Point): number {
  function getDistance(fdi: number): number {
    const center = getToothCenter(fdi);
    return Math.hypot(center.x - point.x, center.y - point.y);
  }
  return FDI_NUMBERS.reduce((nearestFdi, fdi) =>
    getDistance(fdi) < getDistance(nearestFdi) ? fdi : nearestFdi,
  );
}
