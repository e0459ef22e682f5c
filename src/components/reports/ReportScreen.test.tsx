import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { apiMock, replyNever } from "@test/apiMock";
import { buildToothMap } from "@test/factories";
import { setOnline } from "@test/network";
import { pressButton } from "@test/pressButton";
import { renderScreen } from "@test/render";
import { buildReportHistory, buildUnassessedToothMap, cacheReports } from "@test/reportFactories";

import { ReportScreen } from "./ReportScreen";

function renderReport(reportId = "report-0") {
  return renderScreen(<ReportScreen />, {
    route: "reports/[id]/index",
    url: `/reports/${reportId}`,
  });
}

describe("content", () => {
  it("shows every section from the cache while offline", async () => {
    cacheReports([{}]);
    setOnline(false);
    await renderReport();

    expect(screen.getByLabelText("Score: 78 out of 100")).toBeOnTheScreen();
    expect(screen.getByText("Within a month")).toBeOnTheScreen();
    expect(
      screen.getByText(/^This comes from photos.*X-ray.*never replaces a dentist/),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Tooth map: 1 to get checked, 1 to watch, 30 nothing spotted/),
    ).toBeOnTheScreen();
    expect(screen.getByText("Your photos show dark marks on two back teeth.")).toBeOnTheScreen();
    expect(screen.getByText(/^Could you look at the dark patch/)).toBeOnTheScreen();
    expect(screen.queryByText("Urgent help")).not.toBeOnTheScreen();
  });

  it("announces the score and the headline", async () => {
    cacheReports([{}]);
    await renderReport();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Score: 78 out of 100. Worth booking a visit.",
    );
  });

  it("shows the change since the previous report", async () => {
    cacheReports([{ score: 78 }, { score: 72 }]);
    await renderReport();

    expect(screen.getByText("Up 6 since November")).toBeOnTheScreen();
  });

  it("expands the answers", async () => {
    cacheReports([{}]);
    await renderReport();

    await pressButton("Your answers");

    expect(screen.getByRole("button", { name: "Your answers" })).toBeExpanded();
    expect(screen.getByText("Mild")).toBeOnTheScreen();
  });

  it("opens the location step from Find a clinic", async () => {
    cacheReports([{}]);
    await renderReport();

    await pressButton("Find a clinic");

    expect(screen).toHavePathname("/reports/report-0/location");
  });
});

describe("variants", () => {
  it("puts a banner that opens Urgent help above an urgent report", async () => {
    cacheReports([{ isUrgent: true, visitTimeframe: "today" }]);
    await renderReport();

    const [, firstContentHeading] = screen.getAllByRole("heading");
    expect(firstContentHeading).toHaveTextContent("Get help today");
    await pressButton("Urgent help");
    expect(screen).toHavePathname("/urgent-help");
  });

  it("advises check-ups when nothing is spotted", async () => {
    cacheReports([{ visitTimeframe: "routine", toothMap: buildToothMap() }]);
    await renderReport();

    expect(screen.getByText("No marks spotted")).toBeOnTheScreen();
    expect(screen.getByText(/keep going to your regular check-ups/)).toBeOnTheScreen();
  });

  it("marks only the painful area of an answers-only report", async () => {
    cacheReports([
      { mode: "answersOnly", toothMap: buildUnassessedToothMap([34, 35, 36, 37, 38]) },
    ]);
    await renderReport();

    expect(screen.getByText("Answers only")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Tooth map: 5 where it hurts, 27 not seen\./)).toBeOnTheScreen();
    expect(screen.getByText(/^This comes from answers, not an examination/)).toBeOnTheScreen();
  });

  it("says that no tooth was seen when every photo was unreadable", async () => {
    cacheReports([{ visitTimeframe: "routine", toothMap: buildUnassessedToothMap() }]);
    await renderReport();

    expect(screen.getByText(/^We couldn't see any teeth/)).toBeOnTheScreen();
    expect(screen.getByText("32 not seen")).toBeOnTheScreen();
    expect(screen.queryByText(/spotted/)).not.toBeOnTheScreen();
  });

  it("leads from an older report to the latest", async () => {
    cacheReports([{}, {}]);
    await renderReport("report-1");

    await pressButton(/This is an older report/);

    expect(screen).toHavePathname("/reports/report-0");
    expect(screen.queryByText(/This is an older report/)).not.toBeOnTheScreen();
  });
});

describe("without a cached report", () => {
  it("shows a skeleton while loading", async () => {
    apiMock.onGet("/reports").reply(replyNever);
    await renderReport();

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("loads on Retry after an error", async () => {
    apiMock
      .onGet("/reports")
      .replyOnce(500)
      .onGet("/reports")
      .reply(200, buildReportHistory([{}]));
    await renderReport();

    await pressButton("Retry");

    expect(await screen.findByLabelText("Score: 78 out of 100")).toBeOnTheScreen();
  });

  it("explains that there is no connection", async () => {
    setOnline(false);
    await renderReport();

    expect(screen.getByText("No connection")).toBeOnTheScreen();
  });

  it("says that an unknown id is not found", async () => {
    apiMock.onGet("/reports").reply(200, buildReportHistory([{}]));
    await renderReport("unknown");

    expect(await screen.findByText("We can't find that report")).toBeOnTheScreen();
    expect(screen.queryByText("Find a clinic")).not.toBeOnTheScreen();
  });
});

describe("sharing", () => {
  beforeEach(() => cacheReports([{}]));

  it("shares a dated PDF while offline", async () => {
    setOnline(false);
    const { services } = await renderReport();

    await pressButton("Share as a PDF");

    expect(services.pdfSharer.sharePdf).toHaveBeenCalledWith({
      title: "Toothnote report 6 Dec 2026",
      html: expect.stringContaining("Sam Taylor"),
    });
  });

  it("ignores a second press while the PDF is being made", async () => {
    const { services } = await renderReport();
    services.pdfSharer.sharePdf.mockImplementation(replyNever);

    await pressButton("Share as a PDF");
    await pressButton("Share as a PDF");

    expect(services.pdfSharer.sharePdf).toHaveBeenCalledTimes(1);
  });

  it("shows a message when sharing fails", async () => {
    const { services } = await renderReport();
    services.pdfSharer.sharePdf.mockRejectedValue(new Error("ENOSPC"));

    await pressButton("Share as a PDF");

    expect(await screen.findByText(/^We couldn't make the PDF/)).toBeOnTheScreen();
  });
});
