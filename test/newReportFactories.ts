import type { PhotoSlot, Question, QuestionOption } from "@/api/generated";
import { type DraftPhoto, EMPTY_PHOTOS } from "@/helpers/capture/draftPhotos";
import { createDraft, type ReportDraft } from "@/helpers/questionnaire/reportDraft";

function buildOption(
  id: string,
  label: string,
  overrides: Partial<QuestionOption> = {},
): QuestionOption {
  return { id, label, isExclusive: false, isUrgent: false, ...overrides };
}

export const PAIN_QUESTION: Question = {
  id: "pain",
  kind: "single",
  title: "Any toothache?",
  options: [buildOption("mild", "Mild"), buildOption("severe", "Severe", { isUrgent: true })],
};

export const CONCERNS_QUESTION: Question = {
  id: "concerns",
  kind: "multiple",
  title: "Anything else?",
  options: [
    buildOption("badBreath", "Bad breath"),
    buildOption("grinding", "Grinding"),
    buildOption("none", "None of these", { isExclusive: true }),
  ],
};

/** Builds a confirmed photo whose file is named after `slot`. */
function buildDraftPhoto(slot: PhotoSlot, overrides: Partial<DraftPhoto> = {}): DraftPhoto {
  return { ...EMPTY_PHOTOS[slot], fileName: `${slot}.jpg`, isConfirmed: true, ...overrides };
}

/** Builds a draft at the photo step, with every question answered and no photo. */
export function buildAnsweredDraft(overrides: Partial<ReportDraft> = {}): ReportDraft {
  return {
    ...createDraft("photo"),
    step: "photos",
    questionIndex: 1,
    answers: { pain: ["mild"], concerns: ["none"] },
    ...overrides,
  };
}

/** Builds a draft at the processing step, with three confirmed photos. */
export function buildCompleteDraft(
  overrides: Partial<ReportDraft> = {},
  { front, upper, lower }: Partial<Record<PhotoSlot, Partial<DraftPhoto>>> = {},
): ReportDraft {
  const photos = {
    front: buildDraftPhoto("front", front),
    upper: buildDraftPhoto("upper", upper),
    lower: buildDraftPhoto("lower", lower),
  };
  return buildAnsweredDraft({ step: "processing", photos, ...overrides });
}
