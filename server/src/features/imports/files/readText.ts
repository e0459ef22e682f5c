import { createReadStream } from "node:fs";
import { extname } from "node:path";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { maxBy, noop } from "es-toolkit";
import StreamZip from "node-stream-zip";

export type TextEncoding = "utf-8" | "windows-1252";

/**
 * Streams the text of a plain file, of a .gz file, or of the largest CSV file in a .zip file, with
 * "\n" for every line end.
 */
export async function* readText(path: string, encoding: TextEncoding): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    let remainder = "";
    for await (const bytes of readBytes(path)) {
      const text: string = remainder + decoder.decode(bytes, { stream: true });
      // A final "\r" may be the first half of "\r\n".
      remainder = text.endsWith("\r") ? "\r" : "";
      yield text.slice(0, text.length - remainder.length).replace(/\r\n?/g, "\n");
    }
    yield decoder.decode();
  } catch (error) {
    throw new Error(`${path} ${describeReadError(error as Error, encoding)}`, { cause: error });
  }
}

function readBytes(path: string): AsyncIterable<Uint8Array> {
  switch (extname(path).toLowerCase()) {
    case ".gz":
      // pipeline passes an error to the last stream, whose iterator throws it.
      return pipeline(createReadStream(path), createGunzip(), noop);
    case ".zip":
      return readLargestCsvEntry(path);
    default:
      return createReadStream(path);
  }
}

async function* readLargestCsvEntry(path: string): AsyncGenerator<Uint8Array> {
  const archive = new StreamZip.async({ file: path });
  const entries = Object.values(await archive.entries());
  try {
    const csvEntries = entries.filter((entry) => extname(entry.name).toLowerCase() === ".csv");
    const entry = maxBy(csvEntries, ({ size }) => size);
    if (!entry) throw new Error("the archive contains no .csv file");
    yield* (await archive.stream(entry)) as AsyncIterable<Buffer>;
  } finally {
    await archive.close();
  }
}

function describeReadError(error: NodeJS.ErrnoException, encoding: TextEncoding): string {
  switch (error.code) {
    case "ENOENT":
      return "does not exist";
    case "Z_BUF_ERROR":
      return "is truncated: the compressed data ends early";
    case "ERR_ENCODING_INVALID_ENCODED_DATA":
      return `is not ${encoding.toUpperCase()} text. In a spreadsheet, save it as "CSV UTF-8"`;
    default:
      return `cannot be read: ${error.message}`;
  }
}
