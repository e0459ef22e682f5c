import { apiMock, buildProblem, replyNever } from "@test/apiMock";
import { setOnline } from "@test/network";
import { buildAnsweredDraft } from "@test/newReportFactories";
import { mockQuestions, renderNewReport } from "@test/newReportRender";
import { pressButton } from "@test/pressButton";
import { act, screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo } from "react-native";

import { createDraft } from "@/helpers/questionnaire/reportDraft";
import { getDraft } from "@/stores/reportDraftStore";

const SECOND_QUESTION_DRAFT = buildAnsweredDraft({
  step: "questions",
  answers: { pain: ["mild"] },
});

async function pressOption(role: "radio" | "checkbox", name: string) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

describe("before the questions have loaded", () => {
  it("shows a skeleton", async () => {
    apiMock.onGet("/questions").reply(replyNever);
    await renderNewReport(createDraft("photo"));

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("loads them on Retry after an error", async () => {
    apiMock.onGet("/questions").reply(500, buildProblem("internal_error"));
    await renderNewReport(createDraft("photo"));
    await screen.findByText(/went wrong on our side/);

    mockQuestions();
    await pressButton("Retry");

    expect(await screen.findByText("Any toothache?")).toBeOnTheScreen();
  });

  it("shows the offline state", async () => {
    setOnline(false);
    await renderNewReport(createDraft("photo"));

    expect(screen.getByText(/questions will load as soon as/)).toBeOnTheScreen();
  });
});

describe("with the questions", () => {
  beforeEach(() => mockQuestions());

  it("disables Continue until the question is answered", async () => {
    await renderNewReport(createDraft("photo"));
    expect(await screen.findByRole("button", { name: "Continue" })).toBeDisabled();

    await pressOption("radio", "Mild");

    expect(screen.getByRole("button", { name: "Continue" })).toBeEnabled();
  });

  it("shows and announces the next question with its number", async () => {
    await renderNewReport(createDraft("photo"));

    await pressOption("radio", "Mild");
    await pressButton("Continue");

    expect(screen.getByRole("progressbar", { name: "Question 2 of 2" })).toHaveAccessibilityValue({
      now: 2,
    });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Question 2 of 2. Anything else?",
    );
  });

  it('clears the other options when "None of these" is selected', async () => {
    await renderNewReport(SECOND_QUESTION_DRAFT);
    await pressOption("checkbox", "Grinding");

    await pressOption("checkbox", "None of these");

    expect(screen.getByRole("checkbox", { checked: true })).toHaveAccessibleName("None of these");
  });

  it("shows a banner that opens Urgent help as soon as an urgent answer is selected", async () => {
    await renderNewReport(createDraft("photo"));
    await pressOption("radio", "Mild");
    expect(screen.queryByText(/See Urgent help/)).toBeNull();

    await pressOption("radio", "Severe");
    await pressButton(/See Urgent help/);

    expect(screen).toHavePathname("/urgent-help");
  });

  it.each([
    ["the Back button", () => pressButton("Back")],
    ["Android Back", () => act(async () => router.back())],
    ["the iOS swipe", () => act(async () => router.dismiss())],
  ])("returns to the previous question and its answer on %s", async (_name, goBack) => {
    await renderNewReport(SECOND_QUESTION_DRAFT);
    await screen.findByText("Anything else?");

    await goBack();

    expect(screen.getByRole("radio", { name: "Mild" })).toBeChecked();
  });

  it("leaves the flow on Android Back from the first question", async () => {
    await renderNewReport(createDraft("photo"));
    await screen.findByText("Any toothache?");

    await act(async () => router.back());

    expect(screen).toHavePathname("/");
  });

  it("keeps the draft when the flow is closed", async () => {
    await renderNewReport(SECOND_QUESTION_DRAFT);
    await screen.findByText("Anything else?");

    await pressButton("Save and close");

    expect(screen).toHavePathname("/");
    expect(getDraft()).toEqual(SECOND_QUESTION_DRAFT);
  });

  it("opens the photo step after an adult's last question", async () => {
    await renderNewReport(SECOND_QUESTION_DRAFT);

    await pressOption("checkbox", "Grinding");
    await pressButton("Continue to photos");

    expect(screen).toHavePathname("/new-report/photos");
  });

  it("invalidates the saved questionnaire when an answer changes", async () => {
    await renderNewReport(
      buildAnsweredDraft({ step: "questions", questionnaireId: "q1", reportId: "r1" }),
    );

    await pressOption("checkbox", "Grinding");

    expect(getDraft()).toMatchObject({ questionnaireId: null, reportId: "r1" });
  });
});
