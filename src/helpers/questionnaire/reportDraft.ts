import dayjs from "dayjs";

import type { Account, ReportMode } from "@/api/generated";
import {
  type DraftPhotos,
  EMPTY_PHOTOS,
  listUnconfirmedSlots,
  PHOTO_SLOTS,
} from "@/helpers/capture/draftPhotos";

import type { DraftAnswers } from "./answers";

/** The route names under /new-report, in order. */
export const DRAFT_STEPS = ["questions", "photos", "processing"] as const;
export type DraftStep = (typeof DRAFT_STEPS)[number];

const DRAFT_RETENTION_DAYS = 30;

/** The unfinished report, as it is stored on the phone. */
export interface ReportDraft {
  createdAt: string;
  mode: ReportMode;
  step: DraftStep;
  questionIndex: number;
  answers: DraftAnswers;
  photos: DraftPhotos;
  /** Null until the server has the current `answers`. */
  questionnaireId: string | null;
  /** With a null `questionnaireId`, this is an outdated report that is still to be discarded. */
  reportId: string | null;
}

export interface DraftProgress {
  step: DraftStep;
  answeredCount: number;
  questionCount: number;
  confirmedPhotoCount: number;
  /** Zero for an answers-only draft. */
  photoCount: number;
  /** Questions and photos together, from 0 to 1. */
  completedFraction: number;
}

export function getReportMode({ isMinor }: Account): ReportMode {
  return isMinor ? "answersOnly" : "photo";
}

export function createDraft(mode: ReportMode): ReportDraft {
  return {
    createdAt: new Date().toISOString(),
    mode,
    step: "questions",
    questionIndex: 0,
    answers: {},
    photos: EMPTY_PHOTOS,
    questionnaireId: null,
    reportId: null,
  };
}

/** The 30-day limit on photos also holds for the copies on the phone. */
export function isDraftExpired({ createdAt }: ReportDraft): boolean {
  return dayjs().diff(createdAt, "day") >= DRAFT_RETENTION_DAYS;
}

/** Returns null for a draft without an answer, which has nothing to continue. */
export function getDraftProgress(
  { mode, step, answers, photos }: ReportDraft,
  knownQuestionCount: number,
): DraftProgress | null {
  const answeredCount = Object.values(answers).filter((optionIds) => optionIds.length > 0).length;
  if (answeredCount === 0) return null;

  const questionCount = Math.max(knownQuestionCount, answeredCount);
  const photoCount = mode === "photo" ? PHOTO_SLOTS.length : 0;
  const confirmedPhotoCount = PHOTO_SLOTS.length - listUnconfirmedSlots(photos).length;
  const completedFraction = (answeredCount + confirmedPhotoCount) / (questionCount + photoCount);
  return { step, answeredCount, questionCount, confirmedPhotoCount, photoCount, completedFraction };
}
