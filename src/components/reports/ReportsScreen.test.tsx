import { act, screen, userEvent } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { apiMock, replyNever } from "@test/apiMock";
import { setOnline } from "@test/network";
import { pressButton } from "@test/pressButton";
import { renderScreen } from "@test/render";
import { buildReportHistory, cacheReports } from "@test/reportFactories";

import { ReportsScreen } from "./ReportsScreen";

const DATE_PATTERN = /^6 \w+ \d{4}$/;

function renderReports(overridesList) {
  cacheReports(overridesList);
  return renderScreen(<ReportsScreen />);
}

it("shows a skeleton while loading", async () => {
  apiMock.onGet("/reports").reply(replyNever);
  await renderScreen(<ReportsScreen />);

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("loads on Retry after an error", async () => {
  apiMock.onGet("/reports").replyOnce(500).onGet("/reports").reply(200, []);
  await renderScreen(<ReportsScreen />);

  await pressButton("Retry");

  expect(await screen.findByText("No reports yet")).toBeOnTheScreen();
});

it("starts a report from the empty state", async () => {
  await renderReports([]);

  await pressButton("Start report");

  expect(screen).toHavePathname("/new-report/questions");
});

it("disables Start report and gives the reason while offline", async () => {
  setOnline(false);
  await renderReports([]);

  expect(screen.getByRole("button", { name: "Start report" })).toBeDisabled();
  expect(screen.getByText("Connect to the internet to start one.")).toBeOnTheScreen();
});

it("lists reports newest first", async () => {
  await renderReports([{}, {}]);

  const dates = screen.getAllByText(DATE_PATTERN).map(({ props }) => props.children);
  expect(dates).toEqual(["6 December 2026", "6 November 2026"]);
});

it("opens the pressed report", async () => {
  await renderReports([{}, {}]);

  await userEvent.press(screen.getByText("6 November 2026"));

  expect(screen).toHavePathname("/reports/report-1");
});

it("mounts only the first rows of 120 reports", async () => {
  await renderReports(Array(120).fill({}));

  expect(screen.getAllByText(DATE_PATTERN)).toHaveLength(10);
});

it("refetches on pull to refresh", async () => {
  await renderReports([{}]);
  apiMock.onGet("/reports").reply(200, buildReportHistory([{}, {}]));

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText("6 November 2026")).toBeOnTheScreen();
});

describe("score chart", () => {
  it("is absent for one report", async () => {
    await renderReports([{}]);

    expect(screen.queryByText("Your score over time")).not.toBeOnTheScreen();
    expect(screen.getByText(/^After your next report/)).toBeOnTheScreen();
  });

  it("reads out two reports' scores, oldest first", async () => {
    await renderReports([{ score: 78 }, { score: 72 }]);

    expect(
      screen.getByLabelText("Chart of your scores: 72 on 6 November 2026, 78 on 6 December 2026"),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/can't be compared/)).not.toBeOnTheScreen();
  });

  it("starts six reports back", async () => {
    await renderReports(Array(8).fill({}));

    expect(screen.getByLabelText(/^Chart of your scores: 78 on 6 July 2026/)).toBeOnTheScreen();
  });

  it("explains the gap between reports of different modes", async () => {
    await renderReports([{ mode: "photo" }, { mode: "answersOnly" }]);

    expect(screen.getByText(/can't be compared/)).toBeOnTheScreen();
  });
});
