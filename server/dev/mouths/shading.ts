/** Wraps `content` in a square, skin-toned SVG centered on the origin, with the shared paints. */
export function drawCanvas(content: string): string {
  const blurFilters = Object.entries({ fine: 0.45, soft: 1.6, wide: 7 }).map(
    ([id, deviation]) => `<filter id="${id}" x="-100%" y="-100%" width="300%" height="300%">
      <feGaussianBlur stdDeviation="${deviation}"/></filter>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="1280"
    viewBox="-170 -170 340 340" stroke-linecap="round" stroke-linejoin="round">
    <defs>
      ${blurFilters.join("")}
      ${drawRadialGradient("skin", "#d9a184", "#e3b296", "#d29c7e")}
      ${drawRadialGradient("lip", "#9c414b", "#c2666c", "#cf7f7e")}
      ${drawRadialGradient("throat", "#3d1119", "#6b232e", "#9a3f4b")}
      ${drawRadialGradient("gum", "#eea3a3", "#dd8489", "#a94a57")}
      ${drawRadialGradient("palate", "#c48474", "#d68c82", "#e49694")}
      ${drawRadialGradient("tongue", "#e8949a", "#d67881", "#a94c5a")}
      ${drawRadialGradient("enamel", "#fffdf6", "#f6eedb", "#d9c7a5")}
    </defs>
    <rect x="-170" y="-170" width="340" height="340" fill="url(#skin)"/>
    ${content}
  </svg>`;
}

function drawRadialGradient(id: string, inner: string, middle: string, outer: string): string {
  return `<radialGradient id="${id}" r="0.62">
    <stop offset="0.1" stop-color="${inner}"/>
    <stop offset="0.62" stop-color="${middle}"/>
    <stop offset="1" stop-color="${outer}"/>
  </radialGradient>`;
}

/** Draws the lips, with `content` clipped to the opening and shadowed along its edge. */
export function drawLips(outlinePath: string, openingPath: string, content: string): string {
  return `
    <path d="${outlinePath}" fill="#a86a55" opacity="0.5" transform="translate(0 4)" filter="url(#wide)"/>
    <path d="${outlinePath}" fill="url(#lip)" filter="url(#fine)"/>
    <clipPath id="opening"><path d="${openingPath}"/></clipPath>
    <g clip-path="url(#opening)">
      <path d="${openingPath}" fill="url(#throat)"/>
      ${content}
      <path d="${openingPath}" fill="none" stroke="#4a121c" stroke-width="9" opacity="0.6" filter="url(#wide)"/>
    </g>`;
}

export function drawBothSides(content: string): string {
  return `${content}<g transform="scale(-1 1)">${content}</g>`;
}
