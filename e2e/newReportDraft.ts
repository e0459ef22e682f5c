import { readFileSync } from "node:fs";

import type { Page } from "@playwright/test";
import { buildCompleteDraft } from "@test/newReportFactories";

import { listQuestions } from "@/api/generated";
import { EMPTY_PHOTOS, PHOTO_SLOTS } from "@/helpers/capture/draftPhotos";
import { getReportMode } from "@/helpers/questionnaire/reportDraft";

import type { TestUser } from "./fixtures";

const PHOTO_STORAGE_ENTRIES = Object.fromEntries(
  PHOTO_SLOTS.map((slot) => [
    `dev.photo.${slot}.jpg`,
    `data:image/jpeg;base64,${readFileSync(`server/dev/mouths/${slot}.jpg`, "base64")}`,
  ]),
);

/** Stores a draft that has reached `step`, as an earlier run of the app would have, and opens it. */
export async function openStoredDraft(
  page: Page,
  { client, account }: TestUser,
  step: "photos" | "processing",
): Promise<void> {
  const { data: questions } = await listQuestions({ client });
  const answers = Object.fromEntries(
    questions.map(({ id, options }) => [
      id,
      options
        .filter((option) => !option.isUrgent)
        .slice(0, 1)
        .map((option) => option.id),
    ]),
  );
  const hasPhotos = step === "processing" && !account.isMinor;
  const draft = buildCompleteDraft({
    mode: getReportMode(account),
    step,
    answers,
    questionIndex: questions.length - 1,
    ...(!hasPhotos && { photos: EMPTY_PHOTOS }),
  });

  await page.evaluate((entries) => void Object.assign(localStorage, entries), {
    "toothnote.reportDraft": JSON.stringify({ version: 1, state: { draft } }),
    ...(hasPhotos && PHOTO_STORAGE_ENTRIES),
  });
  await page.goto(`/new-report/${step}`);
}
