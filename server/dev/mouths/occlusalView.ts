import { drawBothSides, drawLips } from "./shading.ts";

const INCISOR = {
  outline: "M-13.5 -4.3Q-13.5 -9.5 0 -9.5T13.5 -4.3C13.5 2.9 6.8 9.5 0 9.5S-13.5 2.9 -13.5 -4.3z",
  groove: "M-7.4 -2.3Q0 -4.2 7.4 -2.3",
};
const CANINE = {
  outline: "M0 -12C9 -12 12 -6.6 12 -1.2S9 12 0 12S-12 4.2 -12 -1.2S-9 -12 0 -12z",
  groove: "M-5.4 0L0 -3L5.4 0",
};
const PREMOLAR = {
  outline: "M0 -14C9 -14 12 -7.7 12 -1.4S9 14 0 14S-12 4.9 -12 -1.4S-9 -14 0 -14z",
  groove: "M-6 0Q0 3 6 0",
};
const MOLAR = {
  outline:
    "M0 -15.6C11.5 -19.5 18.2 -11.9 15.8 0C18.2 11.9 11.5 19.5 0 15.6C-11.5 19.5 -18.2 11.9 -15.8 0C-18.2 -11.9 -11.5 -19.5 0 -15.6z",
  groove: "M-9 0Q0 2 9 0M0 -9Q-2 0 0 9",
};

const FIRST_MOLAR_TRANSFORM = "translate(92.8 14) rotate(74.2)";

/** The quadrant on the image's right, from the central incisor to the second molar. */
const QUADRANT = [
  { ...INCISOR, transform: "translate(13.6 -86.3) rotate(13.9)" },
  { ...INCISOR, transform: "translate(38.2 -75) rotate(35.2) scale(0.88 1)" },
  { ...CANINE, transform: "translate(56.6 -58.1) rotate(49.2)" },
  { ...PREMOLAR, transform: "translate(71.4 -37.2) rotate(59.4)" },
  { ...PREMOLAR, transform: "translate(82.9 -14.4) rotate(67)" },
  { ...MOLAR, transform: FIRST_MOLAR_TRANSFORM },
  { ...MOLAR, transform: "translate(100 46.5) rotate(81) scale(0.88 0.95)" },
];
const UPPER_QUADRANT = QUADRANT.with(0, {
  ...INCISOR,
  transform: "translate(13.6 -86.3) rotate(13.9) scale(1.05 1.4)",
});

const GUM_PATH = "M-103.5 74A104 186 0 0 1 -20 -83Q0 -91 20 -83A104 186 0 0 1 103.5 74";
const LIP_PATH =
  "M0 -140C95 -146 160 -60 160 40C160 115 85 144 0 144S-160 115 -160 40C-160 -60 -95 -146 0 -140z";
const OPENING_PATH =
  "M0 -119C80 -119 143 -50 143 40C143 100 80 123 0 123S-143 100 -143 40C-143 -50 -80 -119 0 -119z";

function drawTeeth(quadrant: typeof QUADRANT): string {
  const teeth = quadrant.map(
    ({ outline, groove, transform }) => `<g transform="${transform} scale(1.05)">
      <path d="${outline}" fill="#8f3642" stroke="#8f3642" stroke-width="2" opacity="0.7" filter="url(#soft)"/>
      <path d="${outline}" fill="url(#enamel)" stroke="#c9b08f" stroke-width="0.4"/>
      <path d="${groove}" fill="none" stroke="#e3d0a8" stroke-width="3" opacity="0.6" filter="url(#soft)"/>
      <path d="${groove}" fill="none" stroke="#e0cfac" stroke-width="0.7" filter="url(#fine)"/>
    </g>`,
  );
  return drawBothSides(teeth.join(""));
}

function drawGums(): string {
  return `
    <path d="${GUM_PATH}" fill="none" stroke="#dc8888" stroke-width="54" filter="url(#soft)"/>
    <path d="${GUM_PATH}" fill="none" stroke="#eba0a0" stroke-width="44" filter="url(#wide)"/>`;
}

/** Draws a dark mark on the first molar on the image's right. */
function drawMark(scale: number): string {
  return `<g transform="${FIRST_MOLAR_TRANSFORM} scale(${scale})">
    <ellipse rx="${7 * scale}" ry="${6 * scale}" fill="#9a6a35" opacity="0.7" filter="url(#soft)"/>
    <path d="M-10 -1L-4 1L4 0L10 2M1 -9L-1 -3L0 4L-2 9" fill="none" stroke="#54341a" stroke-width="1.5" filter="url(#fine)"/>
    <path d="M-5 -1Q-3 -5 1 -4T5 1Q3 5 -1 4T-5 -1z" transform="scale(${scale ** 3})" fill="#2f1c10" filter="url(#fine)"/>
  </g>`;
}

/** The upper arch with a small mark on 16, which an unmirrored photo shows on its left. */
export function drawUpperView(): string {
  const rugaePath =
    "M4 -56Q10 -62 16 -57T28 -54M4 -43Q12 -51 22 -43T41 -38M6 -28Q16 -37 28 -28T50 -21";
  const rugae = `<g opacity="0.4" fill="none" stroke-width="3.5" filter="url(#soft)">
    <path d="${rugaePath}" stroke="#cc7676" transform="translate(0 3)"/>
    <path d="${rugaePath}" stroke="#f6c0b8"/>
  </g>`;
  return drawLips(
    LIP_PATH,
    OPENING_PATH,
    `<path d="${GUM_PATH}Q90 112 0 100Q-90 112 -103.5 74z" fill="url(#palate)" filter="url(#soft)"/>
    ${drawGums()}
    <ellipse cy="15" rx="76" ry="80" fill="url(#palate)" filter="url(#wide)"/>
    <ellipse cy="15" rx="1.6" ry="80" fill="#f8d2c6" opacity="0.25" filter="url(#soft)"/>
    ${drawBothSides(rugae)}${drawTeeth(UPPER_QUADRANT)}
    <g transform="scale(-1 1)">${drawMark(0.65)}</g>`,
  );
}

/** The lower arch with a large mark on 36, which an unmirrored photo shows on its right. */
export function drawLowerView(): string {
  const tonguePath = "M0 -30C52 -30 72 16 74 70Q76 150 0 150T-74 70C-72 16 -52 -30 0 -30z";
  const mouth = drawLips(
    LIP_PATH,
    OPENING_PATH,
    `<path d="${GUM_PATH}z" fill="#a04656"/>
    ${drawGums()}${drawTeeth(QUADRANT)}
    <path d="${tonguePath}" fill="#5c1a26" opacity="0.8" filter="url(#wide)"/>
    <path d="${tonguePath}" fill="url(#tongue)"/>
    <ellipse cy="60" rx="4" ry="50" fill="#b85866" opacity="0.6" filter="url(#wide)"/>
    ${drawBothSides('<ellipse cx="26" cy="30" rx="9" ry="32" fill="#f7bcbc" opacity="0.4" filter="url(#wide)"/>')}
    ${drawMark(1.08)}`,
  );
  return `<g transform="scale(1 -1)">${mouth}</g>`;
}
