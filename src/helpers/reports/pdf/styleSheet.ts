import { COLORS } from "@/tokens/colors";

import { html } from "./html";

const colors = COLORS.light;

// The body has A4's width at 96 px per inch; both phones scale that width to the paper. Every other
// length is in em, so the body's font size sets the height of the whole document.
export const STYLE_SHEET = html`<style>
  @page {
    size: A4;
    margin: 0;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  html {
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  body {
    width: 793px;
    margin: auto;
    padding: 34px 38px 0;
    color: ${colors.foreground};
    font-family: -apple-system, Roboto, Helvetica, sans-serif;
    line-height: 1.35;
    overflow-wrap: anywhere;
  }
  h1 {
    font-size: 1.9em;
    line-height: 1.1;
  }
  h2 {
    margin: 1em 0 0.5em;
    padding-bottom: 0.25em;
    border-bottom: 1px solid ${colors.divider};
    color: ${colors.brand};
    font-size: 1.1em;
  }
  ul,
  ol {
    padding-left: 1.4em;
  }
  li {
    margin-bottom: 0.2em;
  }
  li::marker {
    color: ${colors.brand};
    font-weight: bold;
  }
  svg {
    flex: none;
    overflow: visible;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  header {
    display: flex;
    align-items: center;
    gap: 0.9em;
    padding-bottom: 1em;
    border-bottom: 2px solid ${colors.brand};
  }
  .patient {
    flex: 1;
    text-align: right;
  }
  .large {
    font-size: 1.25em;
    font-weight: bold;
  }
  .muted {
    color: ${colors.muted};
  }
  .notice {
    margin-top: 1em;
    padding: 0.7em 1em;
    border-radius: 0.7em;
    background: ${colors.infoTint};
    color: ${colors.info};
  }
  .urgent {
    border: 1px solid;
    background: ${colors.concernTint};
    color: ${colors.concern};
  }
  .columns {
    display: grid;
    grid-template-columns: 1fr 26em;
    gap: 2.2em;
  }
  .summary {
    display: flex;
    align-items: center;
    gap: 1.2em;
    margin-top: 1.1em;
    padding: 0.9em 1.2em;
    border-radius: 0.9em;
    background: ${colors.sunken};
  }
  .score {
    flex: none;
    text-align: center;
  }
  .score b {
    display: block;
    font-size: 3.4em;
    line-height: 1;
  }
  .map {
    display: block;
    width: 100%;
    margin-top: 1em;
    color: ${colors.muted};
  }
  .map text {
    fill: currentColor;
    font-size: 10px;
    text-anchor: middle;
  }
  .map .fdi {
    font-size: 11px;
    font-weight: bold;
  }
  .brand {
    color: ${colors.brand};
  }
  .watch {
    color: ${colors.watch};
  }
  .concern {
    color: ${colors.concern};
  }
  .legend-entry {
    display: flex;
    gap: 0.7em;
    margin-bottom: 0.45em;
  }
  .legend-entry svg {
    width: 2.1em;
    height: 2.1em;
  }
  dl {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 0.45em 1.2em;
    font-size: 0.92em;
  }
  dd {
    font-weight: 500;
  }
</style>`;
