import { COLORS, type ColorToken } from "./colors";

const SURFACES = ["page", "card", "sunken"] as const;
const TINTS = ["brandTint", "watchTint", "concernTint", "infoTint"] as const;

const BACKGROUNDS_BY_TEXT_COLOR: [ColorToken, ColorToken[]][] = [
  ["foreground", [...SURFACES, ...TINTS]],
  ["muted", [...SURFACES, ...TINTS]],
  ["brand", [...SURFACES, "brandTint"]],
  ["watch", [...SURFACES, "watchTint"]],
  ["concern", [...SURFACES, "concernTint"]],
  ["info", [...SURFACES, "infoTint"]],
  ["onBrand", ["brand"]],
  ["onHero", ["heroStart", "heroEnd"]],
];

function computeRelativeLuminance(hexColor: string) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), "hex")]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(computeRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))("%s scheme", (_scheme, colors) => {
  it.each(BACKGROUNDS_BY_TEXT_COLOR)(
    "gives %s text a contrast of 4.5:1",
    (textColor, backgrounds) => {
      const failingBackgrounds = backgrounds.filter(
        (background) => computeContrastRatio(colors[textColor], colors[background]) < 4.5,
      );

      expect(failingBackgrounds).toEqual([]);
    },
  );
});
