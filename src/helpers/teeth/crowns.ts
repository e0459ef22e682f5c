import type { ToothPosition } from "./toothNumbering";

/** SVG paths of a biting surface, centred on the origin, with the cheek side towards negative y. */
interface CrownShape {
  outlinePath: string;
  groovePath: string;
}

export interface Crown extends CrownShape {
  x: number;
  y: number;
  rotationDegrees: number;
}

const CENTRAL_INCISOR: CrownShape = {
  outlinePath: "M-13.5-4.3Q-13.5-9.5 0-9.5T13.5-4.3C13.5 2.9 6.8 9.5 0 9.5S-13.5 2.9-13.5-4.3z",
  groovePath: "M-7.4-3.3Q0-5.2 7.4-3.3",
};
const LATERAL_INCISOR: CrownShape = {
  outlinePath: "M-11.5-4.3Q-11.5-9.5 0-9.5T11.5-4.3C11.5 2.9 5.8 9.5 0 9.5S-11.5 2.9-11.5-4.3z",
  groovePath: "M-6.3-3.3Q0-5.2 6.3-3.3",
};
const CANINE: CrownShape = {
  outlinePath: "M0-12C9-12 12-6.6 12-1.2S9 12 0 12S-12 4.2-12-1.2S-9-12 0-12z",
  groovePath: "M-5.4-1L0-4L5.4-1",
};
const PREMOLAR: CrownShape = {
  outlinePath: "M0-14.3C9-14.3 12-7.8 12-1.4S9 14.3 0 14.3S-12 5-12-1.4S-9-14.3 0-14.3z",
  groovePath: "M-5 0Q0 3 5 0",
};
const MOLAR: CrownShape = {
  outlinePath:
    "M0-15.6C11.4-19.5 17.9-11.9 15.6 0C17.9 11.9 11.4 19.5 0 15.6C-11.4 19.5-17.9 11.9-15.6 0C-17.9-11.9-11.4-19.5 0-15.6z",
  groovePath: "M-8 0Q0 2 8 0M0-7.7Q-2 0 0 7.7",
};
const WISDOM_TOOTH: CrownShape = {
  outlinePath:
    "M0-14.3C10.1-17.8 16-10.9 13.9 0C16 10.9 10.1 17.8 0 14.3C-10.1 17.8-16 10.9-13.9 0C-16-10.9-10.1-17.8 0-14.3z",
  groovePath: "M-7 0Q0 2 7 0M0-7Q-2 0 0 7",
};

/** The upper left quadrant in map coordinates. The other quadrants are its reflections. */
export const CROWNS: Record<ToothPosition, Crown> = {
  1: { ...CENTRAL_INCISOR, x: 14.2, y: -198.3, rotationDegrees: 13.9 },
  2: { ...LATERAL_INCISOR, x: 38.2, y: -187, rotationDegrees: 35.2 },
  3: { ...CANINE, x: 56.6, y: -170.1, rotationDegrees: 49.2 },
  4: { ...PREMOLAR, x: 71.4, y: -149.2, rotationDegrees: 59.4 },
  5: { ...PREMOLAR, x: 82.9, y: -126.4, rotationDegrees: 67 },
  6: { ...MOLAR, x: 92.8, y: -98, rotationDegrees: 74.2 },
  7: { ...MOLAR, x: 100.1, y: -64.7, rotationDegrees: 81 },
  8: { ...WISDOM_TOOTH, x: 103.5, y: -32.7, rotationDegrees: 86.8 },
};
