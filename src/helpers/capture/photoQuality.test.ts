import {
  BLURRED_JPEG,
  buildSampleJpeg,
  DARK_JPEG,
  EDGE_PROFILES,
  USABLE_JPEG,
} from "@test/sampleJpegs";

import { findQualityIssue } from "./photoQuality";

it.each([
  ["a bright, sharp photo", null, USABLE_JPEG],
  ["dim teeth on a black background", null, buildSampleJpeg({ toothLuma: 100, backgroundLuma: 0 })],
  ["a sharp photo with low contrast", null, buildSampleJpeg({ backgroundLuma: 190 })],
  ["an underexposed photo", "too_dark", DARK_JPEG],
  ["a defocused photo", "blurred", BLURRED_JPEG],
  ["horizontal shake", "blurred", buildSampleJpeg({ horizontalProfile: EDGE_PROFILES.blurred })],
  ["vertical shake", "blurred", buildSampleJpeg({ verticalProfile: EDGE_PROFILES.blurred })],
  ["a uniform frame", "blurred", buildSampleJpeg({ toothLuma: 200, backgroundLuma: 200 })],
])("classifies %s as %s", (_name, expectedIssue, sampleJpeg) => {
  expect(findQualityIssue(sampleJpeg)).toBe(expectedIssue);
});
