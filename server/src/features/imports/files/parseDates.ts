import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat.js";
import { capitalize, isEqual, partition, uniq } from "es-toolkit";

dayjs.extend(customParseFormat);

const DATE_FORMATS = [
  "YYYY M D",
  "YYYYMMDD",
  "D M YYYY",
  "M D YYYY",
  "D M YY",
  "M D YY",
  "D MMM YYYY",
  "D MMM YY",
  "MMM D YYYY",
];
const NUMERIC_DAY_AND_MONTH_PATTERN = /^\d\d?\W+\d/;

/**
 * Maps each non-empty value of a date column to YYYY-MM-DD. Values such as "01/02/2026" must share
 * a format, because one alone may not say which number is the month.
 */
export function parseDateColumn(columnName: string, values: string[]): Map<string, string> {
  const [numericTexts, otherTexts] = partition(uniq(values).filter(Boolean), (text) =>
    NUMERIC_DAY_AND_MONTH_PATTERN.test(text),
  );
  const groups = [numericTexts, ...otherTexts.map((text) => [text])];
  return new Map(groups.flatMap((texts) => parseInCommonFormat(columnName, texts)));
}

function parseInCommonFormat(columnName: string, texts: string[]): [text: string, date: string][] {
  const [dates, ...alternatives] = DATE_FORMATS.map((format) =>
    texts.map((text) => parseDate(text, format)),
  ).filter((candidates) => candidates.every((date) => date !== undefined));

  if (!dates) {
    const invalidText = texts.find(
      (text) => !DATE_FORMATS.some((format) => parseDate(text, format)),
    );
    const cause = invalidText ? `has the invalid date "${invalidText}"` : "mixes date formats";
    throw new Error(`Column ${columnName} ${cause}. Write dates as YYYY-MM-DD`);
  }
  if (alternatives.some((alternative) => !isEqual(alternative, dates))) {
    throw new Error(
      `Column ${columnName} has dates such as "${texts[0]}", whose day and month are ambiguous. ` +
        "Write dates as YYYY-MM-DD",
    );
  }
  return dates.map((date, index) => [texts[index] ?? "", date]);
}

function parseDate(text: string, format: string): string | undefined {
  const parts = text
    .replace(/[T ]\d{1,2}:\d\d.*/, "")
    .split(/[\s,./-]+/)
    .map((part) =>
      /^\d/.test(part)
        ? part.replace(/^0(?=\d$)|(st|nd|rd|th)$/, "")
        : capitalize(part.slice(0, 3)),
    );
  const date = dayjs(parts.join(" "), format, true);
  return date.isValid() ? date.format("YYYY-MM-DD") : undefined;
}
