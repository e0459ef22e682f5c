import { buildAccount } from "@test/factories";
import { buildAnsweredDraft, buildCompleteDraft } from "@test/newReportFactories";
import { mockQuestions, renderNewReport } from "@test/newReportRender";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/render";
import { screen, waitFor } from "@testing-library/react-native";

import { createDraft } from "@/helpers/questionnaire/reportDraft";
import { getDraft } from "@/stores/reportDraftStore";

const MINOR_ACCOUNT = buildAccount({ isMinor: true });

beforeEach(() => mockQuestions());

it("exits to Home when a link opens the flow without a draft", async () => {
  await renderApp({ url: "/new-report/photos" });

  await waitFor(() => expect(screen).toHavePathname("/"));
});

it("shows the questions when a link opens the photo step for an under-18", async () => {
  const { camera } = await renderNewReport(createDraft("answersOnly"), {
    account: MINOR_ACCOUNT,
    href: "/new-report/photos",
  });

  expect(await screen.findByText("Any toothache?")).toBeOnTheScreen();
  expect(camera.getPermission).not.toHaveBeenCalled();
});

it("deletes the photos and never opens the camera when the user has become an under-18", async () => {
  const draft = buildCompleteDraft({ step: "photos" }, { lower: { isConfirmed: false } });
  const { camera, photoFiles } = await renderNewReport(draft, { account: MINOR_ACCOUNT });
  expect(screen.getByText("No photos needed")).toBeOnTheScreen();

  await pressButton("Continue");

  expect(await screen.findByRole("button", { name: "Make my report" })).toBeEnabled();
  expect(photoFiles.fileNames.size).toBe(0);
  expect(camera.getPermission).not.toHaveBeenCalled();
});

it("keeps the answers and adds the photo step after an 18th birthday", async () => {
  const draft = buildAnsweredDraft({
    mode: "answersOnly",
    step: "processing",
    questionnaireId: "q1",
  });
  await renderNewReport(draft);
  expect(screen.getByText("Your report now has photos")).toBeOnTheScreen();

  await pressButton("Continue");
  await pressButton("Continue to photos");

  expect(screen).toHavePathname("/new-report/photos");
  expect(getDraft()).toMatchObject({
    mode: "photo",
    answers: draft.answers,
    questionnaireId: null,
  });
});
