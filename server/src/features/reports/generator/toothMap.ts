import {
  TOOTH_LEVELS,
  type DetectedTooth,
  type PhotoSlot,
  type ToothLevel,
} from "../../analysis/photoAnalysis.ts";
import type { ToothEntry } from "../schemas.ts";
import { getPainAreas, type SelectedOptions } from "./selectedOptions.ts";
import { FDI_NUMBERS, MOUTH_AREAS } from "./teeth.ts";

export type ToothResult = Pick<DetectedTooth, "fdi" | "level">;

/** Lacks the slots whose photos were unusable. */
export type ToothResultsBySlot = Partial<Record<PhotoSlot, ToothResult[]>>;

const FIRST_PREMOLAR_POSITION = 4;

const NOTES = {
  none: "Nothing spotted on the parts of this tooth that your photos show.",
  watch:
    "Your photos show what may be a small dark mark. It could be a stain, a natural groove " +
    "or an old filling. Mention it at your next check-up.",
  concern:
    "Your photos show a dark patch or possible damage. It could be a stain or an old filling. " +
    "A dentist can tell you for sure.",
  painfulMark:
    "Your photos show what may be a dark mark, in an area where you said it hurts. It could be " +
    "a stain or an old filling. A dentist can tell you for sure.",
  notInView: "Your photos didn't give a clear view of this tooth, so we can't comment on it.",
  painArea: "You said you feel pain or twinges in this area. It may not be this exact tooth.",
  noPhotos: "This report uses your answers only, so we haven't looked at this tooth.",
};

/** Merges the views into 32 entries. A tooth takes its most severe level in any view. */
export function buildPhotoToothMap(
  resultsBySlot: ToothResultsBySlot,
  selectedOptions: SelectedOptions,
): ToothEntry[] {
  const { front = [], upper = [], lower = [] } = resultsBySlot;
  const results = [...front.filter(isAssessableFromFront), ...upper, ...lower];
  const painfulTeeth = selectedOptions.has("pain.none") ? [] : getPainAreaTeeth(selectedOptions);

  return FDI_NUMBERS.map((fdi) => {
    const level = findMostSevereLevel(results.filter((result) => result.fdi === fdi));
    if (!level) return { fdi, level: "none", isAssessed: false, note: NOTES.notInView };
    if (level === "watch" && painfulTeeth.includes(fdi)) {
      return { fdi, level: "concern", isAssessed: true, note: NOTES.painfulMark };
    }
    return { fdi, level, isAssessed: true, note: NOTES[level] };
  });
}

export function buildAnswersOnlyToothMap(selectedOptions: SelectedOptions): ToothEntry[] {
  const painAreaTeeth = getPainAreaTeeth(selectedOptions);
  return FDI_NUMBERS.map((fdi) =>
    painAreaTeeth.includes(fdi)
      ? { fdi, level: "watch", isAssessed: false, note: NOTES.painArea }
      : { fdi, level: "none", isAssessed: false, note: NOTES.noPhotos },
  );
}

/** The front view hides a back tooth's biting surface: it can flag the tooth, but not clear it. */
function isAssessableFromFront({ fdi, level }: ToothResult): boolean {
  return level !== "none" || fdi % 10 < FIRST_PREMOLAR_POSITION;
}

function findMostSevereLevel(results: ToothResult[]): ToothLevel | undefined {
  return TOOTH_LEVELS.findLast((level) => results.some((result) => result.level === level));
}

function getPainAreaTeeth(selectedOptions: SelectedOptions): number[] {
  return getPainAreas(selectedOptions).flatMap((area) => MOUTH_AREAS[area].fdiNumbers);
}
