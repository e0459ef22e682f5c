import { act, render, screen } from "@testing-library/react-native";
import { Animated } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import { useReducedMotion } from "react-native-reanimated";
import { Circle, Path } from "react-native-svg";

import "@/i18n/i18n";
import { COLORS } from "@/tokens/colors";

import { ScoreDial } from "./ScoreDial";

const LARGE_DIAL_RADIUS = 86;

function createDial(score) {
  return <ScoreDial report={{ score, visitTimeframe: "routine" }} size="large" />;
}

function getTintedShapes(shapeType) {
  return screen
    .UNSAFE_getAllByType(shapeType)
    .filter(({ props }) => [props.fill, props.stroke].includes(COLORS.light.brandGraphic));
}

beforeEach(() => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
});

it.each([
  [25, 67.5],
  [50, 135],
  [100, 270],
])("ends the arc of score %i at %d degrees", (score, expectedDegrees) => {
  render(createDial(score));
  act(() => jest.runAllTimers());

  const { cx, cy } = getTintedShapes(Circle).at(-1).props;
  const radians = Math.atan2(cx - LARGE_DIAL_RADIUS, LARGE_DIAL_RADIUS - cy);
  expect(((radians * 180) / Math.PI + 360) % 360).toBeCloseTo(expectedDegrees);
  expect(screen.getByLabelText(`Score: ${score} out of 100`)).toBeOnTheScreen();
});

it("draws no arc or cap for score 0", () => {
  render(createDial(0));
  act(() => jest.runAllTimers());

  expect([...getTintedShapes(Path), ...getTintedShapes(Circle)]).toHaveLength(0);
  expect(screen.getByText("0")).toBeOnTheScreen();
});

it("animates on mount and not on a later render", () => {
  const timing = jest.spyOn(Animated, "timing");

  render(createDial(78));
  screen.rerender(createDial(78));

  expect(timing).toHaveBeenCalledTimes(1);
});

it("is filled from the first frame under reduced motion", () => {
  useReducedMotion.mockReturnValue(true);

  render(createDial(78));

  expect(screen.UNSAFE_getByType(CircularProgress).props.fill).toBe(78);
});
