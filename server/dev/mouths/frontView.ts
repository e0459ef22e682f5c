import { drawBothSides, drawLips } from "./shading.ts";

type Crown = [left: number, width: number, height: number, edgeY: number, cuspHeight: number];

// One quadrant each, from the central incisor to the first molar. The lower one is drawn flipped.
const UPPER_CROWNS: Crown[] = [
  [0, 34, 43, 7, 1],
  [34, 26, 36, 3, 2],
  [59, 23, 38, 0, 8],
  [80, 18, 31, -2, 7],
  [96, 15, 26, -4, 6],
  [109, 16, 22, -6, 4],
];
const LOWER_CROWNS: Crown[] = [
  [0, 22, 38, 2, 0],
  [22, 23, 39, 3, 0],
  [45, 23, 42, 5, 3],
  [67, 20, 36, 5, 3],
  [85, 18, 31, 6, 3],
  [101, 20, 27, 8, 2],
];

const LIP_PATH =
  "M0 -84C30 -104 105 -78 158 -10C130 70 65 96 0 96S-130 70 -158 -10C-105 -78 -30 -104 0 -84z";
const OPENING_PATH =
  "M0 -58C50 -64 115 -50 141 -9C118 42 60 62 0 62S-118 42 -141 -9C-115 -50 -50 -64 0 -58z";

function drawCrown([left, width, height, edgeY, cuspHeight]: Crown): string {
  const half = width / 2;
  const outline = `M${-half} -8C${-half - 1} ${-0.6 * height} ${-0.7 * half} ${-height} 0 ${-height}
    S${half + 1} ${-0.6 * height} ${half} -8Q${half} -1 ${half - 4} 0
    Q0 ${cuspHeight} ${4 - half} 0Q${-half} -1 ${-half} -8z`;
  return `<g transform="translate(${left + half} ${edgeY})">
    <path d="${outline}" fill="#6e2a30" stroke="#6e2a30" opacity="0.6" transform="translate(0 1)" filter="url(#soft)"/>
    <path d="${outline}" fill="url(#enamel)" stroke="#bfa585" stroke-width="0.4"/>
    <path d="${outline}" fill="#6b4630" opacity="${(left / 220) ** 2}"/>
    <ellipse cx="-2" cy="${-0.5 * height}" rx="${0.12 * width}" ry="${0.22 * height}" fill="#fff" opacity="0.7" filter="url(#soft)"/>
  </g>`;
}

function drawRow(crowns: Crown[]): string {
  return drawBothSides(crowns.toReversed().map(drawCrown).join(""));
}

/** Both rows of teeth, biting together, with no mark. */
export function drawFrontView(): string {
  return `${drawLips(
    LIP_PATH,
    OPENING_PATH,
    `<ellipse rx="123" ry="90" fill="url(#gum)" filter="url(#soft)"/>
    <path d="M-140 -8Q0 10 140 -8" fill="none" stroke="#3d1119" stroke-width="22" filter="url(#wide)"/>
    <g transform="scale(1 -1)">${drawRow(LOWER_CROWNS)}</g>
    ${drawRow(UPPER_CROWNS)}`,
  )}
  <ellipse cy="78" rx="42" ry="3" fill="#f3bdb6" opacity="0.45" filter="url(#soft)"/>`;
}
