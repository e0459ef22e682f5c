import { act, screen } from "@testing-library/react-native";

import { queryClient } from "@/api/queryClient";
import { queryKeys } from "@/api/queryKeys";
import { createDraft } from "@/helpers/questionnaire/reportDraft";
import { setDraft, updateDraft } from "@/stores/reportDraftStore";
import { apiMock, buildProblem, replyNever } from "@test/apiMock";
import { buildAccount, buildBookingRequest } from "@test/factories";
import { setOnline } from "@test/network";
import { pressButton } from "@test/pressButton";
import { renderScreen } from "@test/render";
import { cacheReports } from "@test/reportFactories";

import { HomeScreen } from "./HomeScreen";

const USED_ALLOWANCE = { remainingCount: 0, resetDate: "2027-02-01" };

function renderHome(accountOverrides = {}) {
  return renderScreen(<HomeScreen />, { account: buildAccount(accountOverrides) });
}

describe("first visit", () => {
  beforeEach(() => cacheReports([]));

  it("shows the allowance and how it works", async () => {
    await renderHome();

    expect(screen.getByText("Hello, Sam")).toBeOnTheScreen();
    expect(screen.getByText("1 free report left this month")).toBeOnTheScreen();
    expect(screen.getByText("Take three photos")).toBeOnTheScreen();
  });

  it("mentions no photos to a minor", async () => {
    await renderHome({ isMinor: true });

    expect(screen.getByText("How it works")).toBeOnTheScreen();
    expect(screen.queryByText(/photo/)).not.toBeOnTheScreen();
  });

  it.each([
    ["Start report", "/new-report/questions"],
    [/^Urgent help/, "/urgent-help"],
  ])("navigates from %s to %s", async (name, expectedPathname) => {
    await renderHome();

    await pressButton(name);

    expect(screen).toHavePathname(expectedPathname);
  });
});

describe("when a report cannot start", () => {
  beforeEach(() => cacheReports([{}]));

  it("shows the used allowance with its reset date", async () => {
    await renderHome({ allowance: USED_ALLOWANCE });

    expect(screen.getByText("0 reports left this month")).toBeOnTheScreen();
    expect(screen.getByText(/from 1 February$/)).toBeOnTheScreen();
  });

  it("shows a new allowance offline once the cached resetDate has passed", async () => {
    setOnline(false);
    await renderHome({ allowance: { remainingCount: 0, resetDate: "2020-02-01" } });

    expect(screen.getByText("1 free report left this month")).toBeOnTheScreen();
  });

  it("blocks Start report with the reset date", async () => {
    await renderHome({ allowance: USED_ALLOWANCE });

    await pressButton("Start report");

    expect(screen.getByText(/start your next one on 1 February 2027/)).toBeOnTheScreen();
    expect(screen).toHavePathname("/");
  });

  it("offers Urgent help in the blocked sheet", async () => {
    await renderHome({ allowance: USED_ALLOWANCE });

    await pressButton("Start report");
    await pressButton("In pain now? Urgent help");

    expect(screen).toHavePathname("/urgent-help");
  });

  it("leads to the profile when consent is withdrawn", async () => {
    await renderHome({ hasHealthDataConsent: false });

    await pressButton("Start report");
    await pressButton("Open profile");

    expect(screen).toHavePathname("/profile");
  });

  it("disables Start report and gives the reason while offline", async () => {
    setOnline(false);
    await renderHome();

    expect(screen.getByRole("button", { name: "Start report" })).toBeDisabled();
    expect(screen.getByText("Connect to the internet to start a report.")).toBeOnTheScreen();
  });
});

describe("with a draft", () => {
  beforeEach(() => {
    cacheReports([]);
    setDraft({ ...createDraft("photo"), step: "photos", answers: { pain: ["mild"] } });
  });

  it("continues at the draft's step", async () => {
    await renderHome();

    expect(screen.getByRole("progressbar", { name: "0 of 3 photos taken" })).toBeOnTheScreen();
    await pressButton("Continue report");
    expect(screen).toHavePathname("/new-report/photos");
  });

  it("shows the used allowance when the discarded report had already become ready", async () => {
    updateDraft({ reportId: "ready" });
    apiMock.onDelete("/reports/ready").reply(409, buildProblem("report_not_editable"));
    apiMock.onGet("/account").reply(200, buildAccount({ allowance: USED_ALLOWANCE }));
    await renderHome();

    await pressButton("Discard");
    await pressButton("Discard report");

    expect(await screen.findByText("0 reports left this month")).toBeOnTheScreen();
  });

  it("blocks the draft when the allowance has been used since", async () => {
    await renderHome({ allowance: USED_ALLOWANCE });

    await pressButton("Continue report");

    expect(screen.getByText("You've had this month's report")).toBeOnTheScreen();
  });

  it.each([
    ["Discard report", "Start report"],
    ["Keep it", "Continue report"],
  ])("answers %s in the discard confirmation by offering %s", async (answer, expectedAction) => {
    await renderHome();

    await pressButton("Discard");
    await pressButton(answer);

    expect(screen.getByRole("button", { name: expectedAction })).toBeOnTheScreen();
    expect(screen.queryByText("Discard this report?")).not.toBeOnTheScreen();
  });
});

describe("reports", () => {
  it("draws the latest report from a stale cache before any response", async () => {
    cacheReports([{}]);
    await queryClient.invalidateQueries();
    apiMock.onAny().reply(replyNever);
    await renderHome();

    expect(screen.getByLabelText("Score: 78 out of 100")).toBeOnTheScreen();
    expect(screen.getByText("1 to get checked")).toBeOnTheScreen();
  });

  it("opens the latest report", async () => {
    cacheReports([{}, {}]);
    await renderHome();

    await pressButton(/Latest report/);

    expect(screen).toHavePathname("/reports/report-0");
  });

  it.each([
    [76, "+6 points"],
    [74, "About the same"],
    [60, "−10 points"],
  ])("describes a change from 70 to %i as %s", async (score, expectedText) => {
    cacheReports([{ score }, { score: 70 }]);
    await renderHome();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("counts reports when there is no comparable score", async () => {
    cacheReports([{}, { mode: "answersOnly" }]);
    await renderHome();

    expect(screen.getByRole("button", { name: /Reports made/ })).toHaveTextContent(/2$/);
  });

  it("counts only the requests that were sent", async () => {
    cacheReports([{}]);
    const bookings = ["sent", "sent", "failed"].map((status) => buildBookingRequest({ status }));
    apiMock.onGet("/bookings").reply(200, bookings);
    await renderHome();

    expect(await screen.findByText("2")).toBeOnTheScreen();
  });

  it("keeps Start report available above a skeleton", async () => {
    apiMock.onAny().reply(replyNever);
    await renderHome();

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Start report" })).toBeEnabled();
  });

  it("loads on Retry after an error", async () => {
    apiMock.onGet("/reports").replyOnce(500).onGet("/reports").reply(200, []);
    await renderHome();

    await pressButton("Retry");

    expect(await screen.findByText("How it works")).toBeOnTheScreen();
  });
});

it("loads the allowance on Retry when the account is not cached", async () => {
  cacheReports([]);
  apiMock.onGet("/account").replyOnce(500).onGet("/account").reply(200, buildAccount());
  await renderHome();
  await act(() => queryClient.resetQueries({ queryKey: queryKeys.account }));

  await pressButton("Retry");

  expect(await screen.findByText("1 free report left this month")).toBeOnTheScreen();
});
