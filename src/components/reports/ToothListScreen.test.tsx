import { screen, userEvent } from "@testing-library/react-native";

import { buildToothMap } from "@test/factories";
import { renderScreen } from "@test/render";
import { cacheReports } from "@test/reportFactories";

import { ToothListScreen } from "./ToothListScreen";

beforeEach(async () => {
  cacheReports([{ toothMap: buildToothMap({ 18: { isAssessed: false, note: "Out of view." } }) }]);
  await renderScreen(<ToothListScreen />, {
    route: "reports/[id]/teeth",
    url: "/reports/report-0/teeth",
  });
});

it("lists 32 teeth, each with its status in words", () => {
  expect(screen.getAllByText(/^Tooth \d+ · Nothing spotted$/)).toHaveLength(31);
  expect(screen.getByText("Tooth 18 · Not seen")).toBeOnTheScreen();
});

it("opens a tooth's note from its row", async () => {
  await userEvent.press(screen.getByText("Upper right wisdom tooth"));

  expect(screen.getByText("Out of view.")).toBeOnTheScreen();
});
