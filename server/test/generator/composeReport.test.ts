import { describe, expect, it } from "vitest";
import { buildAnswers } from "../../dev/buildAnswers.ts";
import type { OptionKey } from "../../src/features/questionnaires/questionDefinitions.ts";
import { listQuestions } from "../../src/features/questionnaires/questions.ts";
import {
  composeAnswersOnlyReport,
  composePhotoReport,
} from "../../src/features/reports/generator/composeReport.ts";
import { FDI_NUMBERS } from "../../src/features/reports/generator/teeth.ts";
import type { ToothResult } from "../../src/features/reports/generator/toothMap.ts";

function composeReport(optionKeys: OptionKey[], markedTeeth: ToothResult[] = []) {
  return composePhotoReport(buildAnswers(optionKeys), {
    front: [{ fdi: 11, level: "none" }],
    upper: [],
    lower: markedTeeth,
  });
}

describe("urgency", () => {
  it.each<OptionKey>(["pain.severe", "urgentSigns.swelling", "urgentSigns.injury"])(
    "%s makes the report urgent and caps its score",
    (optionKey) => {
      expect(composeReport([optionKey])).toMatchObject({
        isUrgent: true,
        visitTimeframe: "today",
        score: 39,
      });
    },
  );

  it("a report is urgent for exactly the options that the questionnaire flags", () => {
    for (const question of listQuestions(false)) {
      for (const option of question.options) {
        const optionKey = `${question.id}.${option.id}` as OptionKey;
        expect(composeReport([optionKey]).isUrgent, optionKey).toBe(option.isUrgent);
      }
    }
  });

  it("an ulcer or lump past three weeks says to get it seen within a week", () => {
    const { visitTimeframe, findings } = composeReport(["concerns.ulcerOrLump"]);
    expect(visitTimeframe).toBe("within_week");
    expect(findings[0]).toContain("Get it seen soon");
  });

  it("an ache that lingers advises a visit within a week", () => {
    expect(composeReport(["sensitivity.lingering"]).visitTimeframe).toBe("within_week");
  });

  it("a concern advises a visit within a month", () => {
    expect(composeReport([], [{ fdi: 36, level: "concern" }]).visitTimeframe).toBe("within_month");
  });

  it("a last visit over a year ago is routine for an adult", () => {
    expect(composeReport(["lastVisit.oneToTwoYears"]).visitTimeframe).toBe("routine");
  });

  it("a last visit over a year ago is overdue for a minor", () => {
    const answers = buildAnswers(["lastVisit.oneToTwoYears"], { isMinor: true });
    expect(composeAnswersOnlyReport(answers).visitTimeframe).toBe("within_month");
  });
});

describe("score", () => {
  it("is 100 for the best answers and no marks", () => {
    expect(composeReport([]).score).toBe(100);
  });

  it("subtracts the deductions of answers and marks", () => {
    const report = composeReport(
      ["bleedingGums.sometimes", "brushing.onceDaily"],
      [{ fdi: 36, level: "concern" }],
    );
    expect(report.score).toBe(81);
  });

  it("loses only 4 points when every tooth is a watch", () => {
    const markedTeeth = FDI_NUMBERS.map((fdi) => ({ fdi, level: "watch" as const }));
    expect(composeReport([], markedTeeth).score).toBe(96);
  });
});

describe("wording", () => {
  it("a report without symptoms or marks still advises check-ups", () => {
    expect(composeReport([]).findings.join(" ")).toContain("Regular check-ups still matter");
  });

  it.each<[OptionKey, string]>([
    ["urgentSigns.swelling", "Go to A&E if it is hard to breathe"],
    ["urgentSigns.injury", "within the hour if an adult tooth is knocked out"],
  ])("says when %s cannot wait for later today", (optionKey, expectedText) => {
    expect(composeReport([optionKey]).findings[0]).toContain(expectedText);
  });

  it.each<OptionKey>(["pain.severe", "concerns.ulcerOrLump", "pain.mild"])(
    "refers a minor to a parent in the first finding for %s",
    (optionKey) => {
      const answers = buildAnswers([optionKey, "sugar.daily"], { isMinor: true });
      expect(composeAnswersOnlyReport(answers).findings[0]).toContain("parent");
    },
  );

  it("does not say that nothing bothers a user who named a concern", () => {
    expect(composeReport(["concerns.appearance"]).findings.join(" ")).not.toContain(
      "nothing is bothering",
    );
  });

  it("orders findings by urgency, then by deduction", () => {
    const { findings } = composeReport(
      ["sensitivity.brief", "tobacco.current", "concerns.looseTooth"],
      [{ fdi: 36, level: "concern" }],
    );
    expect(findings).toEqual([
      expect.stringContaining("loose"),
      expect.stringContaining("Your photos"),
      expect.stringContaining("tobacco"),
      expect.stringContaining("twinge"),
    ]);
  });

  it.each([
    [16, "upper right first molar"],
    [23, "upper left canine"],
    [36, "lower left first molar"],
    [48, "lower right wisdom tooth"],
  ])("names tooth %i as the user's %s", (fdi, expectedName) => {
    const { questionsToAsk } = composeReport([], [{ fdi, level: "concern" }]);
    expect(questionsToAsk[0]).toBe(`Could you take a close look at my ${expectedName}?`);
  });

  it("names every concern, because a booking email has findings but no tooth map", () => {
    const markedTeeth = [36, 37, 46].map((fdi) => ({ fdi, level: "concern" as const }));
    expect(composeReport([], markedTeeth).findings[0]).toContain("3 teeth (numbers 36, 37 and 46)");
  });

  it("does not claim an absence of marks when no photo was usable", () => {
    const { findings } = composePhotoReport(buildAnswers(), {});
    expect(findings.filter((finding) => finding.startsWith("Your photo"))).toEqual([
      expect.stringContaining("front, upper and lower teeth couldn't be read"),
    ]);
  });
});
