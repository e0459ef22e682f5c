import { COLORS } from "@/tokens/colors";

import { drawTooth } from "./toothDrawing";
import { getToothStatus } from "./toothStatus";

it.each([
  ["none", true, "nothingSpotted"],
  ["watch", true, "watch"],
  ["concern", true, "concern"],
  ["none", false, "notAssessed"],
  ["watch", false, "painArea"],
])("maps level %s with isAssessed %s to %s", (level, isAssessed, expectedStatus) => {
  expect(getToothStatus({ fdi: 36, level, isAssessed, note: "" })).toBe(expectedStatus);
});

it("draws every status differently when colour is ignored", () => {
  const statuses = ["concern", "watch", "painArea", "nothingSpotted", "notAssessed"];

  const shapes = statuses.map((status) =>
    drawTooth(36, status, COLORS.light)
      .map(({ d, strokeDasharray }) => [d, strokeDasharray])
      .join(),
  );

  expect(new Set(shapes).size).toBe(statuses.length);
});
