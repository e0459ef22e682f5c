import type { Account, LabelledAnswer, ReadyReport } from "@/api/generated";
import { formatLongDate, formatShortDate } from "@/helpers/dates/formatDate";
import { i18n } from "@/i18n/i18n";

import { getReportSource, getReportSummary, TIMEFRAME_TONES } from "../reportSummary";
import { countVisibleCharacters, html, type Markup } from "./html";
import { STYLE_SHEET } from "./styleSheet";
import { renderLegend, renderToothMap } from "./toothMapMarkup";

const t = i18n.getFixedT(null, "reports");

const MIN_FONT_SIZE_PX = 9;
const MAX_FONT_SIZE_PX = 12;
/** The number of characters that fit one A4 page at MAX_FONT_SIZE_PX, in a wide system font. */
const PAGE_CHARACTER_COUNT = 1900;
/** Solid text would need 0.5. Longer reports fill more of each line, so they shrink less. */
const SHRINK_EXPONENT = 0.42;

function getFontSizePx(body: Markup): number {
  const scale = (PAGE_CHARACTER_COUNT / countVisibleCharacters(body)) ** SHRINK_EXPONENT;
  return Math.max(MIN_FONT_SIZE_PX, MAX_FONT_SIZE_PX * Math.min(1, scale));
}

function renderHeader(report: ReadyReport, account: Account | undefined): Markup {
  const dateOfBirth = account?.dateOfBirth;
  return html`<header>
    <div>
      <h1 class="brand">${i18n.t("appName")}</h1>
      <p class="muted">${t("pdf.subtitle")}</p>
    </div>
    <div class="patient">
      <p class="large">${account?.displayName}</p>
      <p class="muted">
        ${dateOfBirth && t("pdf.dateOfBirth", { date: formatLongDate(dateOfBirth) })}
        ${t(`pdf.source.${getReportSource(report)}`, { date: formatLongDate(report.readyAt) })}
      </p>
    </div>
  </header>`;
}

function renderSummary(report: ReadyReport): Markup {
  const { score, visitTimeframe } = report;
  const { headline, advice } = getReportSummary(report);
  return html`<div class="summary">
    <p class="score">
      <b class="${TIMEFRAME_TONES[visitTimeframe]}">${score}</b> ${t("score.outOf")}
    </p>
    <div>
      <p class="large">${headline}</p>
      <p>${advice}</p>
      <p>${t("timeframe.title")}: <b>${t(`timeframe.${visitTimeframe}`)}</b></p>
    </div>
  </div>`;
}

function renderListItems(items: string[]): Markup[] {
  return items.map((item) => html`<li>${item}</li>`);
}

function renderAnswer({ title, labels }: LabelledAnswer): Markup {
  return html`<div>
    <dt class="muted">${title}</dt>
    <dd>${labels.join("; ")}</dd>
  </div>`;
}

function renderBody(report: ReadyReport, account: Account | undefined): Markup {
  const urgentNotice = html`<p class="notice urgent">
    <b>${t("urgent.title")}.</b> ${t("pdf.urgentMessage")}
  </p>`;
  return html`${renderHeader(report, account)} ${report.isUrgent && urgentNotice}
    <div class="columns">
      <div>
        ${renderSummary(report)}
        <h2>${t("pdf.teethTitle")}</h2>
        ${renderLegend(report.toothMap)}
        <h2>${t("questionsTitle")}</h2>
        <ol>
          ${renderListItems(report.questionsToAsk)}
        </ol>
      </div>
      <div>
        <h2>${t("pdf.mapTitle")}</h2>
        ${renderToothMap(report.toothMap)}
      </div>
    </div>
    <h2>${t("findingsTitle")}</h2>
    <ul>
      ${renderListItems(report.findings)}
    </ul>
    <h2>${t("answersTitle")}</h2>
    <dl>${report.answers.map(renderAnswer)}</dl>
    <p class="notice">
      <b>${t("disclaimer.title")}</b> ${t(`disclaimer.${report.mode}`)} ${t("pdf.footer")}
    </p>`;
}

/** Builds the self-contained, one-page document that is printed to a PDF. */
export function buildReportHtml(report: ReadyReport, account: Account | undefined): string {
  const body = renderBody(report, account);
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${getPdfTitle(report)}</title>
        ${STYLE_SHEET}
      </head>
      <body style="font-size: ${getFontSizePx(body)}px">
        ${body}
      </body>
    </html>`.source;
}

export function getPdfTitle({ readyAt }: ReadyReport): string {
  return t("pdf.title", { date: formatShortDate(readyAt) });
}
