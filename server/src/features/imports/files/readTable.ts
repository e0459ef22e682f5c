import { pipeline } from "node:stream";
import { CsvError, parse } from "csv-parse";
import { noop } from "es-toolkit";
import type { ImportLog } from "../importLog.ts";
import { findHeader, type Header, type TableFormat } from "./findHeader.ts";
import { readText } from "./readText.ts";

export interface TableRow<Column extends string> {
  /** The file and row number, for messages. */
  position: string;
  /** Trimmed. An optional column that the file lacks is "". */
  cells: Record<Column, string>;
}

/** Streams the non-empty rows of each file. Throws if a file is malformed or has no rows. */
export async function* readTable<Column extends string>(
  paths: string[],
  format: TableFormat<Column>,
  log: ImportLog,
): AsyncGenerator<TableRow<Column>> {
  for (const path of paths) {
    log.reportProgress(`Reading ${path}`);
    const header = await findHeader(path, [format]);
    const columnIndexes = (Object.keys(format.columns) as Column[]).map(
      (column) => [column, header.columns.indexOf(column)] as const,
    );
    let rowNumber = header.lineNumber;
    let hasRows = false;
    try {
      for await (const fields of parseRecords(path, header)) {
        const position = `${path} row ${++rowNumber}`;
        if (fields.every(isBlank)) continue;
        assertFieldCount(position, fields, header.headings.length);
        const cells = {} as Record<Column, string>;
        for (const [column, index] of columnIndexes) cells[column] = cleanText(fields[index] ?? "");
        hasRows = true;
        log.countRow();
        yield { position, cells };
      }
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      throw new Error(`${path} is truncated or malformed: ${error.message}`, { cause: error });
    }
    if (!hasRows) throw new Error(`${path} is empty: it has a header and no rows`);
  }
}

export async function readAllRows<Column extends string>(
  paths: string[],
  format: TableFormat<Column>,
  log: ImportLog,
): Promise<TableRow<Column>[]> {
  const rows = [];
  for await (const row of readTable(paths, format, log)) rows.push(row);
  return rows;
}

/** Trims `text`, and replaces each run of whitespace or control characters with one space. */
export function cleanText(text: string): string {
  return text
    .normalize()
    .replace(/\p{Format}/gu, "")
    .replace(/[\s\p{Control}]+/gu, " ")
    .trim();
}

function parseRecords(path: string, header: Header): AsyncIterable<string[]> {
  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    from_line: header.lineNumber + 1,
    // The NHS website's files use "¬" in place of quoting, so a quote in them is text.
    quote: header.delimiter !== "¬",
    relax_quotes: true,
    relax_column_count: true,
    ltrim: header.delimiter !== "\t",
  });
  return pipeline(readText(path, header.format.encoding ?? "utf-8"), parser, noop);
}

function assertFieldCount(position: string, fields: string[], expectedCount: number): void {
  if (fields.length >= expectedCount && fields.slice(expectedCount).every(isBlank)) return;
  const cause =
    fields.length < expectedCount
      ? "the file is truncated or the row is incomplete"
      : "a value that contains the delimiter must be quoted";
  throw new Error(`${position} has ${fields.length} fields, expected ${expectedCount}: ${cause}`);
}

function isBlank(field: string): boolean {
  return field.trim() === "";
}
