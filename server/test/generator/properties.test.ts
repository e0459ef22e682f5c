import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { PHOTO_SLOTS } from "../../src/features/analysis/photoAnalysis.ts";
import { listQuestions } from "../../src/features/questionnaires/questions.ts";
import type { Answer, Question } from "../../src/features/questionnaires/schemas.ts";
import {
  composeAnswersOnlyReport,
  composePhotoReport,
} from "../../src/features/reports/generator/composeReport.ts";
import { FDI_NUMBERS } from "../../src/features/reports/generator/teeth.ts";
import type { ReportContent } from "../../src/features/reports/schemas.ts";
import { createAnswersArbitrary, resultsBySlotArbitrary } from "./arbitraries.ts";

fc.configureGlobal({ seed: 20270109, numRuns: 500 });

const DIAGNOSTIC_PATTERN =
  /diagnos|detect|screening|triage|risk of|you have|decay|cavit|caries|gingivitis|disease|infection|abscess|cancer|all clear/i;

function getReportText({ findings, questionsToAsk, toothMap }: ReportContent) {
  return [...findings, ...questionsToAsk, ...toothMap.map((tooth) => tooth.note)].join("\n");
}

/** Returns each value that picks a later single-choice option, or adds a multiple-choice one. */
function listWorseValues({ kind, options }: Question, value: string[]) {
  const optionIds = options.filter((option) => !option.isExclusive).map((option) => option.id);
  if (kind === "single") return optionIds.slice(optionIds.indexOf(value[0]) + 1).map((id) => [id]);
  const selectedIds = optionIds.filter((id) => value.includes(id));
  return optionIds.filter((id) => !value.includes(id)).map((id) => [...selectedIds, id]);
}

function listWorseAnswerSets(answers: Answer[], isMinor: boolean) {
  return listQuestions(isMinor).flatMap((question, index) =>
    listWorseValues(question, answers[index].value).map((value) =>
      answers.with(index, { questionId: question.id, value }),
    ),
  );
}

describe.each([
  { mode: "photo", isMinor: false, composeReport: composePhotoReport },
  { mode: "answersOnly", isMinor: true, composeReport: composeAnswersOnlyReport },
])("any $mode report", ({ isMinor, composeReport }) => {
  const inputArbitrary = fc.tuple(createAnswersArbitrary(isMinor), resultsBySlotArbitrary);

  function assertForAnyReport(assertReport: (report: ReportContent) => void) {
    fc.assert(fc.property(inputArbitrary, (input) => assertReport(composeReport(...input))));
  }

  it("has 32 distinct teeth", () => {
    assertForAnyReport(({ toothMap }) => {
      expect(toothMap).toHaveLength(32);
      expect(new Set(toothMap.map((tooth) => tooth.fdi)).size).toBe(32);
    });
  });

  it("has an integer score from 0 to 100", () => {
    assertForAnyReport(({ score }) => {
      expect(score).toSatisfy(Number.isInteger);
      expect(score).toBeGreaterThanOrEqual(0);
      expect(score).toBeLessThanOrEqual(100);
    });
  });

  it("has no diagnostic wording", () => {
    assertForAnyReport((report) => {
      expect(getReportText(report)).not.toMatch(DIAGNOSTIC_PATTERN);
    });
  });

  it("has no phone number", () => {
    assertForAnyReport((report) => {
      expect(getReportText(report)).not.toMatch(/\d{3}/);
    });
  });

  it("has at least one finding and one question", () => {
    assertForAnyReport(({ findings, questionsToAsk }) => {
      expect(findings).not.toHaveLength(0);
      expect(questionsToAsk).not.toHaveLength(0);
    });
  });

  it("names the source of each finding", () => {
    assertForAnyReport(({ findings }) => {
      for (const finding of findings) expect(finding).toMatch(/^(You said|Your photos?) /);
    });
  });

  it("never scores higher for a worse answer", () => {
    fc.assert(
      fc.property(inputArbitrary, ([answers, resultsBySlot]) => {
        const { score } = composeReport(answers, resultsBySlot);
        for (const worseAnswers of listWorseAnswerSets(answers, isMinor)) {
          expect(composeReport(worseAnswers, resultsBySlot).score).toBeLessThanOrEqual(score);
        }
      }),
    );
  });
});

it("a photo report never scores higher for one more mark", () => {
  const markArbitrary = fc.record({
    slot: fc.constantFrom(...PHOTO_SLOTS),
    fdi: fc.constantFrom(...FDI_NUMBERS),
    level: fc.constantFrom("watch", "concern"),
  });

  fc.assert(
    fc.property(
      createAnswersArbitrary(false),
      resultsBySlotArbitrary,
      markArbitrary,
      (answers, resultsBySlot, { slot, ...mark }) => {
        const markedResults = { ...resultsBySlot, [slot]: [...(resultsBySlot[slot] ?? []), mark] };
        expect(composePhotoReport(answers, markedResults).score).toBeLessThanOrEqual(
          composePhotoReport(answers, resultsBySlot).score,
        );
      },
    ),
  );
});
