import { describe, expect, it } from "vitest";
import { buildAnswers } from "../../dev/buildAnswers.ts";
import type { Answer, Question } from "../../src/features/questionnaires/schemas.ts";
import { runQueuedJobs } from "../support/jobs.ts";
import { expectProblem } from "../support/problems.ts";
import { fetchReport, startReport, uploadPhotos } from "../support/reports.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser, MINOR_DATE_OF_BIRTH, type TestUser } from "../support/users.ts";

const server = await startTestServer();
const adult = await createTestUser(server);
const minor = await createTestUser(server, { dateOfBirth: MINOR_DATE_OF_BIRTH });

async function fetchQuestions(user: TestUser): Promise<Question[]> {
  return (await user.api.get("/questions").expect(200)).body;
}

function postAnswers(user: TestUser, answers: Answer[]) {
  return user.api.post("/questionnaires").send({ answers });
}

function replaceAnswer(questionId: string, value: string[]) {
  return buildAnswers().map((answer) =>
    answer.questionId === questionId ? { questionId, value } : answer,
  );
}

describe("GET /questions", () => {
  it.each([
    ["an adult", adult],
    ["a minor", minor],
  ])("gives %s 8 to 12 questions", async (_name, user) => {
    const questions = await fetchQuestions(user);

    expect(questions.length).toBeGreaterThanOrEqual(8);
    expect(questions.length).toBeLessThanOrEqual(12);
  });

  it("asks only adults about tobacco", async () => {
    expect((await fetchQuestions(adult)).map(({ id }) => id)).toContain("tobacco");
    expect((await fetchQuestions(minor)).map(({ id }) => id)).not.toContain("tobacco");
  });
});

describe("POST /questionnaires", () => {
  it("stores the answers in question order with the wording that the user saw", async () => {
    const questions = await fetchQuestions(adult);
    const answers = questions.map(({ id, options }) => ({
      questionId: id,
      value: [options[0]!.id],
    }));

    const { body } = await postAnswers(adult, answers.toReversed()).expect(201);
    const draft = await startReport(adult, { questionnaireId: body.id, mode: "photo" });
    await uploadPhotos(adult, draft.body.id);
    await runQueuedJobs(server);

    expect(await fetchReport(adult, draft.body.id)).toMatchObject({
      answers: questions.map(({ title, options }) => ({ title, labels: [options[0]!.label] })),
    });
  });

  it("accepts several options for a multiple-choice question", async () => {
    await postAnswers(adult, replaceAnswer("urgentSigns", ["swelling", "injury"])).expect(201);
  });

  it.each([
    ["a missing answer", buildAnswers().filter(({ questionId }) => questionId !== "pain"), "pain"],
    ["an empty answer", replaceAnswer("pain", []), "pain"],
    ["an unknown option", replaceAnswer("pain", ["unknown"]), "pain"],
    ["two options for a single choice", replaceAnswer("pain", ["none", "severe"]), "pain"],
    ["a repeated option", replaceAnswer("urgentSigns", ["injury", "injury"]), "urgentSigns"],
    [
      "a combined exclusive option",
      replaceAnswer("urgentSigns", ["injury", "none"]),
      "urgentSigns",
    ],
    ["a repeated question", [...buildAnswers(), { questionId: "pain", value: ["none"] }], "pain"],
    ["an unknown question", [...buildAnswers(), { questionId: "other", value: ["a"] }], "other"],
  ])("refuses %s and names the question", async (_name, answers, expectedQuestionId) => {
    const { detail } = await expectProblem(postAnswers(adult, answers), 400, "invalid_answers");

    expect(detail).toContain(`"${expectedQuestionId}"`);
  });

  it("refuses a minor's answer to an adult-only question", async () => {
    await expectProblem(postAnswers(minor, buildAnswers()), 400, "invalid_answers");
  });

  it("returns 403 without health data consent", async () => {
    const user = await createTestUser(server, { hasHealthDataConsent: false });

    await expectProblem(postAnswers(user, buildAnswers()), 403, "consent_required");
  });
});
