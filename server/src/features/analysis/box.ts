export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle whose top left corner is (x, y). */
export type Box = Point & Size;

export function getCenter({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getArea({ width, height }: Size): number {
  return width * height;
}

export function containsPoint(box: Box, { x, y }: Point): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

export function encloseBoxes(boxes: Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const width = Math.max(...boxes.map((box) => box.x + box.width)) - x;
  const height = Math.max(...boxes.map((box) => box.y + box.height)) - y;
  return { x, y, width, height };
}

export function intersectBoxes(first: Box, second: Box): Box {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.max(0, Math.min(first.x + first.width, second.x + second.width) - x);
  const height = Math.max(0, Math.min(first.y + first.height, second.y + second.height) - y);
  return { x, y, width, height };
}

export function computeIntersectionOverUnion(first: Box, second: Box): number {
  const intersectionArea = getArea(intersectBoxes(first, second));
  return intersectionArea / (getArea(first) + getArea(second) - intersectionArea);
}
