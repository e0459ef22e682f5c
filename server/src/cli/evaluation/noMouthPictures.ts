import { createHash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";

const TEXTURE_COUNT = 60;

/** Enlarges a deterministic grid of random colors; a larger `seed` gives a finer texture. */
function generateTexture(seed: number): Promise<Buffer> {
  const side = seed + 2;
  const hash = createHash("shake256", { outputLength: 3 * side * side }).update(String(seed));
  return sharp(hash.digest(), { raw: { width: side, height: side, channels: 3 } })
    .resize(512)
    .jpeg()
    .toBuffer();
}

/** Reads the pictures in `directory`, or generates textures when it is undefined. */
export async function loadNoMouthPictures(directory: string | undefined): Promise<Buffer[]> {
  if (directory === undefined) {
    return Promise.all(Array.from({ length: TEXTURE_COUNT }, (_, seed) => generateTexture(seed)));
  }
  const fileNames = (await readdir(directory)).filter((name) => /\.(jpe?g|png|webp)$/i.test(name));
  return Promise.all(fileNames.map((name) => readFile(join(directory, name))));
}
