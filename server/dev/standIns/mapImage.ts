import { hash } from "node:crypto";
import sharp from "sharp";
import { z } from "zod";

/** The parameters of the Maps Static API that the app sends. */
export const mapQuerySchema = z.object({
  size: z.string().regex(/^[1-9]\d{0,2}x[1-9]\d{0,2}$/),
  scale: z.enum(["1", "2"]).default("1"),
  markers: z.string().optional(),
  center: z.string().optional(),
  // A repeated parameter arrives as an array, which this joins.
  style: z.coerce.string().optional(),
});

const LIGHT_COLORS = {
  land: "#e6edeb",
  park: "#cde6cf",
  water: "#bcdcf1",
  lane: "#f8fbfa",
  road: "#ffffff",
  marker: "#07786e",
};
const DARK_COLORS = {
  land: "#182423",
  park: "#1a3527",
  water: "#17324a",
  lane: "#243232",
  road: "#30403f",
  marker: "#4fd4c4",
};

const PIN = `<g transform="translate(320 320)">
  <ellipse rx="12" ry="4" fill="#14201f" opacity=".18"/>
  <path d="M0 0C-8-14-26-28-26-46a26 26 0 0 1 52 0C26-28 8-14 0 0z" fill="currentColor"/>
  <circle cy="-46" r="9" fill="#fff"/>
</g>`;

/** Draws an invented street plan as a PNG, rotated by location so that pages differ. */
export function drawMapImage(query: z.infer<typeof mapQuerySchema>): Promise<Buffer> {
  const [width, height] = query.size
    .split("x")
    .map((length) => Number(length) * Number(query.scale));
  const rotationDegrees = hash("sha256", query.markers ?? query.center ?? "", "buffer").readUInt8();
  const colors = query.style?.includes("invert_lightness:true") ? DARK_COLORS : LIGHT_COLORS;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 640 640" color="${colors.marker}">
    <rect width="640" height="640" fill="${colors.land}"/>
    <g transform="rotate(${rotationDegrees} 320 320)" fill="none" stroke-linecap="round">
      <rect x="365" y="175" width="120" height="95" rx="10" fill="${colors.park}"/>
      <rect x="95" y="345" width="105" height="70" rx="10" fill="${colors.park}"/>
      <path d="M-160 520C40 420 220 540 400 480S680 400 800 440" stroke="${colors.water}" stroke-width="34"/>
      <path d="M-160 60H800M-160 225H350M-160 425H350M-160 590H800M-20-160V800M145-160V335M280-160V425M430 280V800M580-160V800" stroke="${colors.lane}" stroke-width="6"/>
      <path d="M-160 165H800M-160 335H350M350 280H800M85-160V800M210-160V800M350-160V800M495-160V800" stroke="${colors.road}" stroke-width="13"/>
    </g>
    ${query.markers ? PIN : ""}
  </svg>`;
  return sharp(Buffer.from(svg)).resize(width, height).png().toBuffer();
}
