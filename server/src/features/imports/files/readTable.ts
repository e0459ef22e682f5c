import { Readable } from "node:stream";
import Papa from "papaparse";
import type { ImportLog } from "../importLog.ts";
import { findHeader, type Header, type TableFormat } from "./findHeader.ts";
import { cleanText } from "./parseFields.ts";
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
    let rowNumber = 0;
    let hasRows = false;
    for await (const { data, errors } of parseChunks(path, header)) {
      for (const [rowIndex, fields] of data.entries()) {
        const position = `${path} row ${++rowNumber}`;
        if (errors.some((error) => error.row === rowIndex)) {
          throw new Error(`${position} has an unclosed quote: the file is truncated or malformed`);
        }
        if (rowNumber <= header.lineNumber || fields.every(isBlank)) continue;
        assertFieldCount(position, fields, header.headings.length);
        const cells = {} as Record<Column, string>;
        for (const [column, index] of columnIndexes) cells[column] = cleanText(fields[index] ?? "");
        hasRows = true;
        log.countRow();
        yield { position, cells };
      }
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

/** Adapts Papa Parse's chunk callback, which is far faster than its stream of rows. */
function parseChunks(path: string, header: Header): AsyncIterable<Papa.ParseResult<string[]>> {
  const text = Readable.from(readText(path, header.format.encoding ?? "utf-8"));
  const results = new Readable({ objectMode: true, read: () => void text.resume() });
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    // The NHS website's files use "¬" in place of quoting, and fast mode reads a quote as text.
    fastMode: header.delimiter === "¬" || undefined,
    chunk: (result) => {
      if (!results.push(result)) text.pause();
    },
    complete: () => results.push(null),
    error: (error) => results.destroy(error),
  });
  return results.on("close", () => text.destroy());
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
