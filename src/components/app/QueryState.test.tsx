import { apiMock, buildProblem, replyNever } from "@test/apiMock";
import { buildReport } from "@test/factories";
import { setOnline } from "@test/network";
import { renderScreen } from "@test/render";
import { screen, userEvent } from "@testing-library/react-native";

import { Text } from "@/components/ui";
import { useReports } from "@/hooks/reports/useReports";

import { QueryState } from "./QueryState";
import { Screen } from "./Screen";

function ReportCount() {
  return (
    <Screen>
      <QueryState query={useReports()}>
        {(reports) => <Text>{`${reports.length} loaded`}</Text>}
      </QueryState>
    </Screen>
  );
}

it("shows the skeleton while the request is pending", async () => {
  apiMock.onGet("/reports").reply(replyNever);
  await renderScreen(<ReportCount />);

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("shows the error message and loads the data on Retry", async () => {
  apiMock.onGet("/reports").replyOnce(500, buildProblem("internal_error"));
  apiMock.onGet("/reports").reply(200, [buildReport()]);
  await renderScreen(<ReportCount />);
  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();

  await userEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByText("1 loaded")).toBeOnTheScreen();
});

it("shows the offline state and loads the data on reconnection", async () => {
  apiMock.onGet("/reports").reply(200, [buildReport()]);
  setOnline(false);
  await renderScreen(<ReportCount />);
  expect(screen.getByText("No connection")).toBeOnTheScreen();

  setOnline(true);

  expect(await screen.findByText("1 loaded")).toBeOnTheScreen();
});
