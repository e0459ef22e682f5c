import type { Database } from "../src/db/database.ts";
import { labelAnswers } from "../src/features/questionnaires/labelAnswers.ts";
import type { OptionKey } from "../src/features/questionnaires/questionDefinitions.ts";
import { listQuestions } from "../src/features/questionnaires/questions.ts";
import { composePhotoReport } from "../src/features/reports/generator/composeReport.ts";
import { FDI_NUMBERS } from "../src/features/reports/generator/teeth.ts";
import type { ToothResult } from "../src/features/reports/generator/toothMap.ts";
import { markReportReady } from "../src/features/reports/transitions.ts";
import { buildAnswers } from "./buildAnswers.ts";

const WISDOM_TOOTH_POSITION = 8;

export interface ReportSeed {
  readyAt: Date;
  optionKeys?: OptionKey[];
  markedTeeth?: ToothResult[];
}

/** Stores the report that the production rules give for `seed`, and returns its id. */
export async function insertReadyReport(
  db: Database,
  userId: string,
  { readyAt, optionKeys, markedTeeth = [] }: ReportSeed,
): Promise<string> {
  const answers = labelAnswers(listQuestions(false), buildAnswers(optionKeys));
  const visibleFdiNumbers = FDI_NUMBERS.filter((fdi) => fdi % 10 !== WISDOM_TOOTH_POSITION);
  const teeth = visibleFdiNumbers.map<ToothResult>(
    (fdi) => markedTeeth.find((tooth) => tooth.fdi === fdi) ?? { fdi, level: "none" },
  );
  const content = composePhotoReport(answers, {
    front: [],
    upper: teeth.filter(({ fdi }) => fdi < 30),
    lower: teeth.filter(({ fdi }) => fdi > 30),
  });

  const { id: questionnaireId } = await db
    .insertInto("questionnaires")
    .values({ userId, answers: JSON.stringify(answers), createdAt: readyAt })
    .returning("id")
    .executeTakeFirstOrThrow();
  const { id } = await db
    .insertInto("reports")
    .values({ userId, questionnaireId, mode: "photo", status: "draft", createdAt: readyAt })
    .returning("id")
    .executeTakeFirstOrThrow();
  await markReportReady(db, id, content, readyAt);
  return id;
}
