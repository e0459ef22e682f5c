/** Tailwind font sizes as `[fontSize, lineHeight]`. Spacing is Tailwind's 4-point scale. */
export const FONT_SIZES: Record<string, [string, string]> = {
  xs: ["12px", "16px"],
  sm: ["14px", "20px"],
  base: ["16px", "24px"],
  xl: ["20px", "28px"],
  "3xl": ["28px", "34px"],
  "4xl": ["36px", "42px"],
  "6xl": ["56px", "62px"],
};

/** Cards and buttons use `xl`, heroes and the viewfinder `2xl`, sheets `3xl`. */
export const RADII = { xl: "12px", "2xl": "16px", "3xl": "24px" };

export const PAGE_MARGIN = 16;
export const MOTION_DURATION_MS = { short: 150, medium: 220, long: 300 };
