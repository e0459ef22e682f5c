import { formatDistance } from "./formatDistance";

it.each([
  [0, false, "0.1 km"],
  [0.34, false, "0.3 km"],
  [12, false, "12.0 km"],
  [0.4, true, "under 1 km"],
  [0.5, true, "about 1 km"],
  [2.5, true, "about 3 km"],
])("formats %d km with isApproximate %s as %p", (distanceKm, isApproximate, expectedText) => {
  expect(formatDistance(distanceKm, isApproximate)).toBe(expectedText);
});
