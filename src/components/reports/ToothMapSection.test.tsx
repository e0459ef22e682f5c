import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { buildReport, buildToothMap } from "@test/factories";
import { pressButton } from "@test/pressButton";
import { renderScreen } from "@test/render";
import { buildUnassessedToothMap } from "@test/reportFactories";

import { ToothMapSection } from "./ToothMapSection";

function renderSection(overrides = {}) {
  return renderScreen(<ToothMapSection report={buildReport({ id: "report-0", ...overrides })} />);
}

/** Taps at fractions of the width and height of a map that is `width` points wide. */
function tapMap(xFraction, yFraction, width = 326) {
  const map = screen.getByLabelText(/^Tooth map/);
  const height = (width * 492) / 326;
  fireEvent(map, "layout", { nativeEvent: { layout: { width, height } } });
  fireEvent(map, "pressIn", {
    nativeEvent: { locationX: xFraction * width, locationY: yFraction * height },
  });
  fireEvent.press(map);
}

function getHeading(name) {
  return screen.getByRole("heading", { name });
}

it.each([254, 304])("opens the nearest tooth's sheet on a map %i points wide", async (width) => {
  await renderSection();

  tapMap(0.87, 0.71, width);

  expect(getHeading("Lower left first molar")).toBeOnTheScreen();
  expect(screen.getByText("Tooth 36")).toBeOnTheScreen();
  expect(screen.getByText("Your dentist may call it LL6")).toBeOnTheScreen();
  expect(screen.getByText("A dark patch worth showing a dentist.")).toBeOnTheScreen();
});

it.each([
  ["Not seen", []],
  ["Where you said it hurts", [36]],
])("labels an unassessed tooth %j in its sheet", async (expectedLabel, painfulFdiNumbers) => {
  await renderSection({
    mode: "answersOnly",
    toothMap: buildUnassessedToothMap(painfulFdiNumbers),
  });

  tapMap(0.87, 0.71);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it.each([
  ["Previous", "Upper right second molar"],
  ["Next", "Upper right second premolar"],
])("moves to the adjacent tooth on %s", async (buttonName, expectedName) => {
  await renderSection();
  await userEvent.press(screen.getByText("Upper right first molar"));

  await pressButton(buttonName);

  expect(getHeading(expectedName)).toBeOnTheScreen();
});

it("closes the sheet on a backdrop press", async () => {
  await renderSection();
  tapMap(0.87, 0.71);

  await pressButton("Dismiss");

  expect(screen.queryByText("Tooth 36")).not.toBeOnTheScreen();
});

it("lists five flagged teeth, concern first, and counts the rest", async () => {
  const watchTeeth = Object.fromEntries(
    [11, 12, 13, 14, 15, 16].map((fdi) => [fdi, { level: "watch" }]),
  );
  await renderSection({ toothMap: buildToothMap({ ...watchTeeth, 47: { level: "concern" } }) });

  const rows = screen.getAllByText(/^Tooth \d+ · /);
  expect(rows).toHaveLength(5);
  expect(rows[0]).toHaveTextContent("Tooth 47 · Worth getting checked");
  expect(screen.getByText("Including 2 more with a mark")).toBeOnTheScreen();
});

it("links to the list of all teeth", async () => {
  await renderSection();

  await pressButton("See all 32 teeth as a list");

  expect(screen).toHavePathname("/reports/report-0/teeth");
});
