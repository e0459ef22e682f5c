import sharp, { type Sharp } from "sharp";
import { describe, expect, it } from "vitest";
import { analyzeUpload } from "../../src/features/analysis/analyzeUpload.ts";
import { createOnnxPhotoAnalyzer } from "../../src/features/analysis/onnxPhotoAnalyzer.ts";
import type { PhotoAnalysis, PhotoSlot } from "../../src/features/analysis/photoAnalysis.ts";
import { readDrawnMouth } from "./mouthFixtures.ts";

const SKIN_COLOR = "#d9a184";
const analyzer = await createOnnxPhotoAnalyzer();

function openMouthImage(slot: PhotoSlot) {
  return sharp(readDrawnMouth(slot));
}

async function analyzeImage(image: Sharp, slot: PhotoSlot) {
  return analyzeUpload(analyzer, await image.jpeg({ quality: 90 }).toBuffer(), slot);
}

function listFlaggedTeeth({ teeth }: PhotoAnalysis) {
  return teeth.filter(({ level }) => level !== "none").map(({ fdi }) => fdi);
}

describe("the ONNX photo analyzer", () => {
  it.each([
    ["front", "16 15 14 13 12 11 21 22 23 24 25 26 46 45 44 43 42 41 31 32 33 34 35 36"],
    ["upper", "17 16 15 14 13 12 11 21 22 23 24 25 26 27"],
    ["lower", "47 46 45 44 43 42 41 31 32 33 34 35 36 37"],
  ] as const)("numbers every tooth of the drawn %s view", async (slot, expectedNumbers) => {
    const { teeth } = await analyzeUpload(analyzer, readDrawnMouth(slot), slot);
    expect(teeth.map(({ fdi }) => fdi).join(" ")).toBe(expectedNumbers);
  });

  it.each([
    ["front", []],
    ["upper", [{ fdi: 16, level: "watch" }]],
    ["lower", [{ fdi: 36, level: "concern" }]],
  ] as const)("flags only the marks of the drawn %s view", async (slot, expectedTeeth) => {
    const { teeth } = await analyzeUpload(analyzer, readDrawnMouth(slot), slot);
    expect(teeth.filter(({ level }) => level !== "none")).toMatchObject(expectedTeeth);
  });

  it("moves the mark from 36 to 46 when the photo is mirrored", async () => {
    const analysis = await analyzeImage(openMouthImage("lower").flop(), "lower");
    expect(listFlaggedTeeth(analysis)).toEqual([46]);
  });

  it.each([
    ["tilted by 15 degrees", openMouthImage("lower").rotate(15, { background: SKIN_COLOR })],
    ["upside down", openMouthImage("lower").rotate(180)],
    ["in dim warm light", openMouthImage("lower").linear([0.6, 0.5, 0.38], [0, 0, 0])],
    ["in greyscale", openMouthImage("lower").toColourspace("b-w")],
    [
      "small and off center",
      openMouthImage("lower")
        .resize(600)
        .extend({ left: 500, right: 180, top: 150, bottom: 530, background: SKIN_COLOR }),
    ],
  ])("flags 36 when the mouth is %s", async (_, image) => {
    expect(listFlaggedTeeth(await analyzeImage(image, "lower"))).toEqual([36]);
  });

  it("returns boxes in the pixels of an upload that normalization shrinks", async () => {
    const { teeth } = await analyzeImage(openMouthImage("lower").resize(2560), "lower");
    const [x, y, width, height] = teeth.find(({ fdi }) => fdi === 36)!.boundingBox;
    expect(Math.hypot(x + width / 2 - 1979, y + height / 2 - 1175)).toBeLessThan(40);
  });

  it("returns the same result for concurrent analyses of one photo", async () => {
    const [first, second] = await Promise.all([
      analyzer.analyzePhoto(readDrawnMouth("upper"), "upper"),
      analyzer.analyzePhoto(readDrawnMouth("upper"), "upper"),
    ]);
    expect(second).toEqual(first);
  });

  it("rejects an underexposed photo as too_dark", async () => {
    const analysis = await analyzeImage(openMouthImage("lower").linear(0.15, 0), "lower");
    expect(analysis).toEqual({ rejectionCode: "too_dark", teeth: [] });
  });

  it("rejects a defocused photo as blurred", async () => {
    const analysis = await analyzeImage(openMouthImage("lower").blur(10), "lower");
    expect(analysis).toEqual({ rejectionCode: "blurred", teeth: [] });
  });

  it.each([
    ["front", "upper"],
    ["front", "lower"],
    ["upper", "front"],
    ["upper", "lower"],
    ["lower", "front"],
    ["lower", "upper"],
  ] as const)("rejects the %s view in slot %s as wrong_slot", async (view, slot) => {
    const analysis = await analyzeImage(openMouthImage(view), slot);
    expect(analysis).toEqual({ rejectionCode: "wrong_slot", teeth: [] });
  });

  it.each(["front", "upper", "lower"] as const)("rejects a sideways %s view", async (slot) => {
    const analysis = await analyzeImage(openMouthImage(slot).rotate(90), slot);
    expect(analysis).toEqual({ rejectionCode: expect.any(String), teeth: [] });
  });

  it("rejects a close-up of the tongue as no_mouth", async () => {
    const tongue = openMouthImage("lower").extract({
      left: 440,
      top: 250,
      width: 400,
      height: 400,
    });
    expect((await analyzeImage(tongue, "lower")).rejectionCode).toBe("no_mouth");
  });

  it.each([
    [640, 640],
    [1, 1],
    [4000, 2],
  ])("rejects a blank %ix%i picture as no_mouth", async (width, height) => {
    const image = sharp({ create: { width, height, channels: 3, background: SKIN_COLOR } });
    expect(await analyzeImage(image, "front")).toEqual({ rejectionCode: "no_mouth", teeth: [] });
  });
});
