import { encode } from "jpeg-js";

import { SAMPLE_FORMAT } from "@/helpers/capture/jpegFormats";

const SIDE_PX = SAMPLE_FORMAT.maxSidePx;
const PERIOD_PX = 32;

/** Each profile maps a coordinate to a level from 0 to 1. */
export const EDGE_PROFILES = {
  sharp: (position: number): number => (position % PERIOD_PX < PERIOD_PX / 2 ? 1 : 0),
  blurred: (position: number): number => (1 + Math.sin((2 * Math.PI * position) / PERIOD_PX)) / 2,
};

/** Encodes a grid of bright squares, which stand for teeth, as the quality check's input. */
export function buildSampleJpeg({
  toothLuma = 220,
  backgroundLuma = 20,
  horizontalProfile = EDGE_PROFILES.sharp,
  verticalProfile = EDGE_PROFILES.sharp,
} = {}): Uint8Array {
  const data = new Uint8Array(4 * SIDE_PX * SIDE_PX).map((_, byteIndex) => {
    const pixelIndex = Math.floor(byteIndex / 4);
    const level =
      horizontalProfile(pixelIndex % SIDE_PX) * verticalProfile(Math.floor(pixelIndex / SIDE_PX));
    return backgroundLuma + level * (toothLuma - backgroundLuma);
  });
  return encode({ data, width: SIDE_PX, height: SIDE_PX }, 100 * SAMPLE_FORMAT.quality).data;
}

export const USABLE_JPEG = buildSampleJpeg();
export const DARK_JPEG = buildSampleJpeg({ toothLuma: 55 });
export const BLURRED_JPEG = buildSampleJpeg({
  horizontalProfile: EDGE_PROFILES.blurred,
  verticalProfile: EDGE_PROFILES.blurred,
});
