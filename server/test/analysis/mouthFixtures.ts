import { readFileSync } from "node:fs";
import type { PhotoSlot } from "../../src/features/analysis/photoAnalysis.ts";

/** The drawn mouths are 1280 px squares with marks on 16 and 36. No model was trained on them. */
export function readDrawnMouth(slot: PhotoSlot) {
  return readFileSync(new URL(`../../dev/mouths/${slot}.jpg`, import.meta.url));
}
