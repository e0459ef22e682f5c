import { CONCERNS_QUESTION, PAIN_QUESTION } from "@test/newReportFactories";

import { clampQuestionIndex, pruneAnswers, toggleOption } from "./answers";

const QUESTIONS = [PAIN_QUESTION, CONCERNS_QUESTION];

describe("toggleOption", () => {
  it.each([
    ["replaces a single choice", PAIN_QUESTION, ["mild"], "severe", ["severe"]],
    ["keeps a single choice that is pressed again", PAIN_QUESTION, ["mild"], "mild", ["mild"]],
    [
      "adds to a multiple choice",
      CONCERNS_QUESTION,
      ["badBreath"],
      "grinding",
      ["badBreath", "grinding"],
    ],
    [
      "removes a selected option",
      CONCERNS_QUESTION,
      ["badBreath", "grinding"],
      "grinding",
      ["badBreath"],
    ],
    [
      "removes the exclusive option for another",
      CONCERNS_QUESTION,
      ["none"],
      "grinding",
      ["grinding"],
    ],
    [
      "removes the exclusive option when it is pressed again",
      CONCERNS_QUESTION,
      ["none"],
      "none",
      [],
    ],
  ])("%s", (_name, question, selectedIds, pressedId, expectedIds) => {
    const pressedOption = question.options.find((option) => option.id === pressedId);

    expect(toggleOption(question, { [question.id]: selectedIds }, pressedOption)).toEqual(
      expectedIds,
    );
  });
});

describe("clampQuestionIndex", () => {
  it("returns to a question whose selected option no longer exists", () => {
    expect(clampQuestionIndex(QUESTIONS, { pain: ["removed"] }, 1)).toBe(0);
  });

  it("returns the last question when the list has become shorter", () => {
    expect(clampQuestionIndex(QUESTIONS, { pain: ["mild"], concerns: ["none"] }, 11)).toBe(1);
  });
});

it("prunes the questions and options that the server no longer asks", () => {
  const answers = { pain: ["mild"], tobacco: ["never"], concerns: ["grinding", "removed"] };

  expect(pruneAnswers(QUESTIONS, answers)).toEqual({ pain: ["mild"], concerns: ["grinding"] });
});
