import { dropRightWhile, minBy } from "es-toolkit";
import { readText, type TextEncoding } from "./readText.ts";

const DELIMITERS = [",", ";", "\t", "|", "¬"];
const MAX_HEADER_OFFSET = 16_384;

export interface TableFormat<Column extends string = string> {
  /** Completes "<file> is not …". */
  description: string;
  encoding?: TextEncoding;
  /** The accepted headings of each column. Letter case, spaces and punctuation are ignored. */
  columns: Record<Column, string[]>;
  optionalColumns?: readonly NoInfer<Column>[];
  /** An unknown heading that matches is rejected, as a misspelling of an optional column's. */
  reservedHeadingPattern?: RegExp;
}

export interface Header<Format extends TableFormat = TableFormat> {
  format: Format;
  lineNumber: number;
  delimiter: string;
  headings: string[];
  /** The column that each heading names, or undefined for a heading that `format` does not read. */
  columns: (string | undefined)[];
  missingColumns: string[];
}

/** Finds the line, below any title rows, that has the required columns of one of `formats`. */
export async function findHeader<Format extends TableFormat>(
  path: string,
  formats: Format[],
): Promise<Header<Format>> {
  const text = await readFileStart(path, formats[0]?.encoding ?? "utf-8");
  const lines = text.split("\n");
  const candidates = lines.flatMap((line, index) =>
    formats.flatMap((format) =>
      DELIMITERS.map((delimiter) => parseHeader(format, line, index + 1, delimiter)),
    ),
  );
  const header = minBy(candidates, ({ missingColumns, columns }) =>
    columns.some(Boolean) ? missingColumns.length : Number.MAX_SAFE_INTEGER,
  );
  if (!header || text.trim() === "") throw new Error(`${path} is empty`);

  if (header.missingColumns.length > 0) {
    const descriptions = formats.map((format) => format.description).join(" or ");
    const headings = header.missingColumns.map((column) => header.format.columns[column]?.[0]);
    throw new Error(`${path} is not ${descriptions}: missing columns "${headings.join('", "')}"`);
  }
  assertUnambiguousColumns(path, header);
  return header;
}

async function readFileStart(path: string, encoding: TextEncoding): Promise<string> {
  let text = "";
  for await (const chunk of readText(path, encoding)) {
    text += chunk;
    if (text.length >= MAX_HEADER_OFFSET) break;
  }
  return text.slice(0, MAX_HEADER_OFFSET);
}

function parseHeader<Format extends TableFormat>(
  format: Format,
  line: string,
  lineNumber: number,
  delimiter: string,
): Header<Format> {
  const headings = dropRightWhile(line.split(delimiter), (cell) => normalizeHeading(cell) === "");
  const columnByHeading = new Map(
    Object.entries(format.columns).flatMap(([column, acceptedHeadings]) =>
      acceptedHeadings.map((heading) => [normalizeHeading(heading), column] as const),
    ),
  );
  const columns = headings.map((heading) => columnByHeading.get(normalizeHeading(heading)));
  const missingColumns = Object.keys(format.columns).filter(
    (column) => !columns.includes(column) && !format.optionalColumns?.includes(column),
  );
  return { format, lineNumber, delimiter, headings, columns, missingColumns };
}

function assertUnambiguousColumns(path: string, { format, headings, columns }: Header): void {
  for (const [index, heading] of headings.entries()) {
    const column = columns[index];
    if (column && columns.indexOf(column) < index) {
      throw new Error(`${path} has the column ${heading.trim()} twice`);
    }
    if (!column && format.reservedHeadingPattern?.test(heading)) {
      const expected = Object.values(format.columns).map(([firstHeading]) => firstHeading);
      throw new Error(
        `${path} has the unknown column ${heading.trim()}; expected ${expected.join(", ")}`,
      );
    }
  }
}

function normalizeHeading(heading: string): string {
  return heading.toLowerCase().replace(/[^a-z0-9]/g, "");
}
