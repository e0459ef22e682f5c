import { i18n } from "@/i18n/i18n";

import { getArch, getPosition, getSide } from "./toothNumbering";
import type { ToothStatusCount } from "./toothStatus";

const t = i18n.getFixedT(null, "reports");

/** Returns "Lower left" for 36. */
export function getQuadrantName(fdi: number): string {
  return t(`tooth.quadrants.${getArch(fdi)}.${getSide(fdi)}`);
}

/** Returns "Lower left first molar" for 36. */
export function getToothName(fdi: number): string {
  const position = t(`tooth.positions.position${getPosition(fdi)}`);
  return t("tooth.name", { quadrant: getQuadrantName(fdi), position });
}

/** Returns a phrase such as "2 to watch". */
export function formatStatusCount({ status, count }: ToothStatusCount): string {
  return t(`statusCount.${status}`, { count });
}
