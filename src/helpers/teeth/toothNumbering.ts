// An FDI number has two digits: the quadrant (1 upper right, 2 upper left, 3 lower left, 4 lower
// right) and the position from the midline (1 to 8). Left and right are the user's own.

export type Arch = "upper" | "lower";
export type Side = "right" | "left";
export type ToothPosition = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

/** Each arch's teeth in clockwise order on the map. */
export const ARCH_FDI_NUMBERS: Record<Arch, readonly number[]> = {
  upper: [18, 17, 16, 15, 14, 13, 12, 11, 21, 22, 23, 24, 25, 26, 27, 28],
  lower: [38, 37, 36, 35, 34, 33, 32, 31, 41, 42, 43, 44, 45, 46, 47, 48],
};

export const FDI_NUMBERS = [...ARCH_FDI_NUMBERS.upper, ...ARCH_FDI_NUMBERS.lower];

function getQuadrant(fdi: number): number {
  return Math.floor(fdi / 10);
}

export function getPosition(fdi: number): ToothPosition {
  return (fdi % 10) as ToothPosition;
}

export function getArch(fdi: number): Arch {
  return getQuadrant(fdi) <= 2 ? "upper" : "lower";
}

export function getSide(fdi: number): Side {
  return [2, 3].includes(getQuadrant(fdi)) ? "left" : "right";
}

/** Returns the alphanumeric notation that UK dentists use: "LL6" for 36. */
export function getUkNotation(fdi: number): string {
  const archLetter = getArch(fdi) === "upper" ? "U" : "L";
  const sideLetter = getSide(fdi) === "left" ? "L" : "R";
  return `${archLetter}${sideLetter}${getPosition(fdi)}`;
}

/** Returns the tooth `offset` steps clockwise from `fdi` on the map, wrapping around. */
export function getAdjacentTooth(fdi: number, offset: 1 | -1): number {
  return FDI_NUMBERS.at((FDI_NUMBERS.indexOf(fdi) + offset) % FDI_NUMBERS.length) ?? fdi;
}
