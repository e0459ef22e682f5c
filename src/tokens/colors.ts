const lightColors = {
  page: "#f6f9f9",
  card: "#ffffff",
  sunken: "#edf2f2",
  foreground: "#14201f",
  muted: "#586867",
  divider: "#dfe7e6",
  outline: "#7b8f8d",
  brand: "#07786e",
  brandGraphic: "#12a89a",
  brandTint: "#e1f4f1",
  onBrand: "#ffffff",
  watch: "#8a5a00",
  watchGraphic: "#f0b23c",
  watchTint: "#fdf2da",
  concern: "#b9322b",
  concernGraphic: "#ee6a5f",
  concernTint: "#fde9e6",
  info: "#2350c4",
  infoTint: "#e7edfc",
  heroStart: "#07786e",
  heroEnd: "#054f49",
  onHero: "#ffffff",
  tooth: "#ffffff",
  gum: "#fbe6e6",
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = "light" | "dark";

const darkColors: Colors = {
  page: "#070c0c",
  card: "#121b1b",
  sunken: "#1b2727",
  foreground: "#e8f0ef",
  muted: "#9aaba9",
  divider: "#243232",
  outline: "#6b7f7d",
  brand: "#4fd4c4",
  brandGraphic: "#2cc4b3",
  brandTint: "#0f302d",
  onBrand: "#04211e",
  watch: "#f5c566",
  watchGraphic: "#f0b23c",
  watchTint: "#33280f",
  concern: "#ff958b",
  concernGraphic: "#ee6a5f",
  concernTint: "#3a1916",
  info: "#9db6ff",
  infoTint: "#16213f",
  heroStart: "#07786e",
  heroEnd: "#06403b",
  onHero: "#ffffff",
  tooth: "#dfe9e8",
  gum: "#2c1e20",
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Returns the Tailwind colour name of a token: `brandTint` becomes `brand-tint`. */
export function getColorClassName(token: string): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

export function getColorVariableName(token: string): string {
  return `--color-${getColorClassName(token)}`;
}
