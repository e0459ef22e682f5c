import type { ColorToken } from "./colors";

export type Tone = "brand" | "watch" | "concern" | "info" | "neutral";

interface ToneTokens {
  text: ColorToken;
  graphic: ColorToken;
  tintClassName: string;
}

export const TONES: Record<Tone, ToneTokens> = {
  brand: { text: "brand", graphic: "brandGraphic", tintClassName: "bg-brand-tint" },
  watch: { text: "watch", graphic: "watchGraphic", tintClassName: "bg-watch-tint" },
  concern: { text: "concern", graphic: "concernGraphic", tintClassName: "bg-concern-tint" },
  info: { text: "info", graphic: "info", tintClassName: "bg-info-tint" },
  neutral: { text: "muted", graphic: "outline", tintClassName: "bg-sunken" },
};
