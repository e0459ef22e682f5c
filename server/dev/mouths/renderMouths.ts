// Regenerates the dev camera's pictures. Run in server/: npx tsx dev/mouths/renderMouths.ts
import { join } from "node:path";
import sharp from "sharp";
import { drawFrontView } from "./frontView.ts";
import { drawLowerView, drawUpperView } from "./occlusalView.ts";
import { drawCanvas } from "./shading.ts";

const views = { front: drawFrontView(), upper: drawUpperView(), lower: drawLowerView() };

for (const [slot, content] of Object.entries(views)) {
  await sharp(Buffer.from(drawCanvas(content)))
    .jpeg({ quality: 88 })
    .toFile(join(import.meta.dirname, `${slot}.jpg`));
}
