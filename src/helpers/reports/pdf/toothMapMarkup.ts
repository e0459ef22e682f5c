import type { ToothEntry } from "@/api/generated";
import {
  DIRECTION_LABELS,
  getNumberLabelCenter,
  getToothViewBox,
  LEGEND_FDI,
  MAP_VIEW_BOX,
} from "@/helpers/teeth/mapGeometry";
import { drawTooth, drawToothMap, type PathAttributes } from "@/helpers/teeth/toothDrawing";
import { formatStatusCount } from "@/helpers/teeth/toothLabels";
import { getUkNotation } from "@/helpers/teeth/toothNumbering";
import {
  countToothStatuses,
  filterTeethByStatus,
  type ToothStatusCount,
} from "@/helpers/teeth/toothStatus";
import { i18n } from "@/i18n/i18n";
import { COLORS } from "@/tokens/colors";

import { html, type Markup } from "./html";

const t = i18n.getFixedT(null, "reports");

/** Larger than on screen, as each label has two lines. */
const NUMBER_LABEL_DISTANCE = 40;

function renderPaths(paths: PathAttributes[]): Markup[] {
  return paths.map(
    ({ d, fill, stroke, strokeWidth, strokeDasharray = "none", transform }) =>
      html`<path
        d="${d}"
        fill="${fill}"
        stroke="${stroke}"
        stroke-width="${strokeWidth}"
        stroke-dasharray="${strokeDasharray}"
        transform="${transform}"
      />`,
  );
}

function renderNumberLabel({ fdi, level }: ToothEntry): Markup {
  const { x, y } = getNumberLabelCenter(fdi, NUMBER_LABEL_DISTANCE);
  return html`<g class="${level}" transform="translate(${x} ${y})">
    <text y="-1.5" class="fdi">${fdi}</text>
    <text y="9.5">${getUkNotation(fdi)}</text>
  </g>`;
}

export function renderToothMap(toothMap: ToothEntry[]): Markup {
  const directionLabels = DIRECTION_LABELS.map(
    ({ direction, x, y }) =>
      html`<text x="${x}" y="${y}" dy="4">${t(`pdf.directions.${direction}`)}</text>`,
  );
  return html`<svg class="map" viewBox="${MAP_VIEW_BOX}">
    ${renderPaths(drawToothMap(toothMap, COLORS.light))} ${directionLabels}
    ${toothMap.map(renderNumberLabel)}
  </svg>`;
}

function renderLegendEntry(statusCount: ToothStatusCount, toothMap: ToothEntry[]): Markup {
  const { status } = statusCount;
  const teeth = filterTeethByStatus(toothMap, status);
  const notes = new Set(teeth.map(({ note }) => note));
  const numbers = teeth
    .filter(({ level }) => level !== "none")
    .map(({ fdi }) => `${fdi}\u00a0(${getUkNotation(fdi)})`);
  return html`<div class="legend-entry">
    <svg viewBox="${getToothViewBox(LEGEND_FDI)}">
      ${renderPaths(drawTooth(LEGEND_FDI, status, COLORS.light))}
    </svg>
    <div>
      <p>
        <b>${formatStatusCount(statusCount)}</b>${numbers.length > 0 && `: ${numbers.join(", ")}`}
      </p>
      ${[...notes].map((note) => html`<p class="muted">${note}</p>`)}
    </div>
  </div>`;
}

/** Lists each status with its teeth and notes, so the legend has at most four entries. */
export function renderLegend(toothMap: ToothEntry[]): Markup[] {
  return countToothStatuses(toothMap).map((statusCount) =>
    renderLegendEntry(statusCount, toothMap),
  );
}
