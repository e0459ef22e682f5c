import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { InvalidPhotoError, normalizePhoto } from "../../src/features/analysis/normalizePhoto.ts";
import { readDrawnMouth } from "./mouthFixtures.ts";

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: "white" } });
}

/** A black 64x32 image with a white 16x16 square in its top left corner. */
function createCornerImage() {
  return createImage(16, 16).extend({ right: 48, bottom: 16, background: "black" });
}

async function findWhiteCorner(jpeg: Buffer) {
  const { data, info } = await sharp(jpeg).greyscale().raw().toBuffer({ resolveWithObject: true });
  const corners = {
    "top left": 0,
    "top right": info.width - 1,
    "bottom left": data.length - info.width,
    "bottom right": data.length - 1,
  };
  return Object.entries(corners).find(([, index]) => data[index]! > 128)?.[0];
}

async function captureErrorCode(upload: Buffer) {
  const error = await normalizePhoto(upload).catch((reason: unknown) => reason);
  return error instanceof InvalidPhotoError ? error.code : error;
}

describe("normalizePhoto", () => {
  it.each([
    [1, "top left", 64],
    [2, "top right", 64],
    [3, "bottom right", 64],
    [4, "bottom left", 64],
    [5, "top left", 32],
    [6, "top right", 32],
    [7, "bottom right", 32],
    [8, "bottom left", 32],
  ])("applies EXIF orientation %i", async (orientation, expectedCorner, expectedWidth) => {
    const upload = await createCornerImage().withMetadata({ orientation }).jpeg().toBuffer();
    const { jpeg } = await normalizePhoto(upload);
    expect(await findWhiteCorner(jpeg)).toBe(expectedCorner);
    expect((await sharp(jpeg).metadata()).width).toBe(expectedWidth);
  });

  it.each([
    ["PNG", createCornerImage().png()],
    ["PNG with alpha", createCornerImage().ensureAlpha().png()],
    ["16-bit PNG", createCornerImage().toColourspace("rgb16").png()],
    ["WebP", createCornerImage().webp()],
    ["greyscale JPEG", createCornerImage().toColourspace("b-w").jpeg()],
    ["CMYK JPEG", createCornerImage().toColourspace("cmyk").jpeg()],
  ])("converts %s to a three-channel JPEG", async (_, image) => {
    const { jpeg } = await normalizePhoto(await image.toBuffer());
    expect(await sharp(jpeg).metadata()).toMatchObject({ format: "jpeg", channels: 3 });
    expect(await findWhiteCorner(jpeg)).toBe("top left");
  });

  it("removes EXIF metadata", async () => {
    const image = createCornerImage().withExif({ IFD3: { GPSLatitude: "51/1 30/1 0/1" } });
    const { jpeg } = await normalizePhoto(await image.jpeg().toBuffer());
    expect((await sharp(jpeg).metadata()).exif).toBeUndefined();
  });

  it("caps the long side at 1280 px and returns the scale", async () => {
    const { jpeg, scale } = await normalizePhoto(await createImage(1000, 2560).jpeg().toBuffer());
    expect(await sharp(jpeg).metadata()).toMatchObject({ width: 500, height: 1280 });
    expect(scale).toBe(0.5);
  });

  it("does not enlarge a small photo", async () => {
    const { jpeg, scale } = await normalizePhoto(await createImage(300, 200).jpeg().toBuffer());
    expect(await sharp(jpeg).metadata()).toMatchObject({ width: 300, height: 200 });
    expect(scale).toBe(1);
  });

  it.each([
    ["an empty file", ""],
    ["text", "not an image"],
    ["SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
  ])("throws photo_unreadable for %s", async (_, content) => {
    expect(await captureErrorCode(Buffer.from(content))).toBe("photo_unreadable");
  });

  it.each(["gif", "tiff"] as const)("throws photo_unreadable for format %s", async (format) => {
    const upload = await createCornerImage().toFormat(format).toBuffer();
    expect(await captureErrorCode(upload)).toBe("photo_unreadable");
  });

  it.each(["jpeg", "png", "webp"] as const)(
    "throws photo_unreadable for a truncated %s",
    async (format) => {
      const upload = await sharp(readDrawnMouth("front")).resize(320).toFormat(format).toBuffer();
      expect(await captureErrorCode(upload.subarray(0, upload.length / 2))).toBe(
        "photo_unreadable",
      );
    },
  );

  it.each([
    { progressive: false, frameMarker: 0xc0, maxMegapixels: 50 },
    { progressive: true, frameMarker: 0xc2, maxMegapixels: 13 },
  ])(
    "throws photo_too_large for a header above $maxMegapixels megapixels when progressive is $progressive",
    async ({ progressive, frameMarker, maxMegapixels }) => {
      const upload = await createImage(8, 8).jpeg({ progressive }).toBuffer();
      const frameHeaderOffset = upload.indexOf(Buffer.from([0xff, frameMarker]));
      upload.writeUInt16BE(100 * maxMegapixels + 1, frameHeaderOffset + 5);
      upload.writeUInt16BE(10_000, frameHeaderOffset + 7);
      expect(await captureErrorCode(upload)).toBe("photo_too_large");
    },
  );
});
