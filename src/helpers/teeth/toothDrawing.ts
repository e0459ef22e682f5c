import type { ToothEntry } from "@/api/generated";
import { COLORS, type Colors, type ColorToken } from "@/tokens/colors";

import { CROWNS } from "./crowns";
import {
  getCrownTransform,
  getToothCenter,
  GUM_PATHS,
  GUM_WIDTH,
  MIDLINE_PATH,
} from "./mapGeometry";
import { type Arch, getPosition } from "./toothNumbering";
import { getToothStatus, type ToothStatus } from "./toothStatus";

/** The attributes of one SVG path with round caps and joins. Screens and the PDF render these. */
export interface PathAttributes {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: string;
  transform?: string;
}

interface CrownOptions extends Partial<Pick<PathAttributes, "fill" | "stroke" | "strokeWidth">> {
  isDashed?: boolean;
}

interface ToothStyle {
  fill?: ColorToken;
  stroke: ColorToken;
  isDashed?: boolean;
  symbolPath?: string;
}

const EXCLAMATION_PATH = "M0-5.5V1M0 5.2V5.4";
const EYE_PATH = "M-7 0Q0-8.5 7 0Q0 8.5-7 0zM-.6 0a.6 .6 0 1 0 1.2 0a.6 .6 0 1 0-1.2 0";
const LIGHTNING_PATH = "M1.5-5.5L-3 .4L3-.4L-1.5 5.5";
const DASH_PATTERN = "2 3.6";
/** Keeps the dashes of adjacent crowns from crossing. */
const DASHED_CROWN_SCALE = 0.92;

const TOOTH_STYLES: Record<ToothStatus, ToothStyle> = {
  concern: { fill: "concernGraphic", stroke: "concern", symbolPath: EXCLAMATION_PATH },
  watch: { fill: "watchGraphic", stroke: "watch", symbolPath: EYE_PATH },
  painArea: { fill: "watchTint", stroke: "watch", isDashed: true, symbolPath: LIGHTNING_PATH },
  nothingSpotted: { fill: "tooth", stroke: "outline" },
  notAssessed: { stroke: "outline", isDashed: true },
};

export function drawGum(arch: Arch, color: string): PathAttributes {
  return { d: GUM_PATHS[arch], fill: "none", stroke: color, strokeWidth: GUM_WIDTH };
}

export function drawCrown(
  fdi: number,
  { fill = "none", stroke = "none", strokeWidth = 1.5, isDashed = false }: CrownOptions,
): PathAttributes {
  return {
    d: CROWNS[getPosition(fdi)].outlinePath,
    transform: `${getCrownTransform(fdi)} scale(${isDashed ? DASHED_CROWN_SCALE : 1})`,
    fill,
    stroke,
    strokeWidth,
    ...(isDashed && { strokeDasharray: DASH_PATTERN }),
  };
}

export function drawGroove(fdi: number, color: string): PathAttributes {
  const d = CROWNS[getPosition(fdi)].groovePath;
  return { d, transform: getCrownTransform(fdi), fill: "none", stroke: color, strokeWidth: 1 };
}

function drawSymbol(fdi: number, symbolPath: string, color: string): PathAttributes {
  const { x, y } = getToothCenter(fdi);
  const strokeWidth = symbolPath === EXCLAMATION_PATH ? 2.8 : 1.6;
  return {
    d: symbolPath,
    transform: `translate(${x} ${y})`,
    fill: "none",
    stroke: color,
    strokeWidth,
  };
}

/** Every status differs by outline or symbol as well as by colour. */
export function drawTooth(fdi: number, status: ToothStatus, colors: Colors): PathAttributes[] {
  const { fill, stroke, isDashed, symbolPath } = TOOTH_STYLES[status];
  const crown = drawCrown(fdi, { fill: fill && colors[fill], stroke: colors[stroke], isDashed });
  if (symbolPath) {
    // The solid fills are light in both colour schemes, so their symbols are always dark.
    return [crown, drawSymbol(fdi, symbolPath, isDashed ? crown.stroke : COLORS.light.foreground)];
  }
  return isDashed ? [crown] : [crown, drawGroove(fdi, crown.stroke)];
}

/** Draws a ring around the crown, then the tooth above it. */
export function drawSelectedTooth(tooth: ToothEntry, colors: Colors): PathAttributes[] {
  return [
    drawCrown(tooth.fdi, { stroke: colors.brand, strokeWidth: 12 }),
    drawCrown(tooth.fdi, { fill: colors.card, stroke: colors.card, strokeWidth: 7 }),
    ...drawTooth(tooth.fdi, getToothStatus(tooth), colors),
  ];
}

export function drawToothMap(toothMap: ToothEntry[], colors: Colors): PathAttributes[] {
  return [
    drawGum("upper", colors.gum),
    drawGum("lower", colors.gum),
    { d: MIDLINE_PATH, fill: "none", stroke: colors.divider, strokeWidth: 1 },
    ...toothMap.flatMap((tooth) => drawTooth(tooth.fdi, getToothStatus(tooth), colors)),
  ];
}
