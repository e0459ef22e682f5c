import { gzipSync } from "node:zlib";
import { describe, expect, it } from "vitest";
import { buildCqcFile, buildCqcTable, buildWalesFile, listCqcRows } from "./fixtures.ts";
import { createImportHarness } from "./importHarness.ts";

const { importFiles, listOpenPractices } = await createImportHarness();

const ROWS = [{}, { Name: 'Café "Smile"; Dental', Address: "40 Mill Row,Leeds" }];
const TABLE = buildCqcTable(ROWS);
const [HEADER] = TABLE.split("\n");
const EXPECTED_PRACTICES = [
  { id: "1-102", name: 'Café "Smile"; Dental', addressLines: ["40 Mill Row", "Leeds"] },
  { id: "1-101", name: "Park Dental", addressLines: ["12 Mill Row", "Leeds"], postcode: "LS1 4AP" },
];

describe("a well-formed file", () => {
  it.each([
    ["a byte order mark", `\uFEFF${TABLE}`],
    ["CRLF line ends", TABLE.replaceAll("\n", "\r\n")],
    ["mixed line ends", TABLE.replace("\n", "\r").replace("\n", "\r\n")],
    ["CR line ends", TABLE.replaceAll("\n", "\r")],
    ["no final line end", TABLE.trimEnd()],
    ["semicolons", buildCqcTable(ROWS, ";")],
    ["tabs", buildCqcTable(ROWS, "\t")],
    ["upper-case headings", TABLE.replace(HEADER, HEADER.toUpperCase())],
    ["title rows", `sep=,\nDentists, by name\n\n${TABLE}`],
    ["empty rows", TABLE.replaceAll("\n", "\n\n,,,\n")],
    ["empty trailing columns", TABLE.replaceAll("\n", ",,\n")],
    ["irregular spaces", TABLE.replace("Park Dental", " Park\u00a0 Dental\u200b ")],
    ["a postcode in lower case without its space", TABLE.replaceAll("LS1 4AP", "ls14ap")],
  ])("is read with %s", async (_, file) => {
    await importFiles("cqc", file);

    expect(await listOpenPractices()).toMatchObject(EXPECTED_PRACTICES);
  });

  it("is read when gzipped", async () => {
    await importFiles("cqc", gzipSync(TABLE), { extension: ".csv.gz" });

    expect(await listOpenPractices()).toMatchObject(EXPECTED_PRACTICES);
  });

  it("is read across chunk boundaries that fall inside quoted fields and line ends", async () => {
    // A row of odd length puts a boundary of the 64 KiB chunks at each of its offsets in turn.
    const row = '"é","","","","","","","","x"\r\n';

    const { summary } = await importFiles(
      "cqc",
      TABLE.replaceAll("\n", "\r\n") + row.repeat(66_000),
    );

    expect(summary).toContain("Skipped 66000: not a dentist");
  });
});

describe("a faulty file", () => {
  it.each([
    ["is empty", "", ".csv", "is empty"],
    ["has only a header", `${HEADER}\n`, ".csv", "it has a header and no rows"],
    ["is another register", buildWalesFile(), ".csv", "is not the CQC care directory"],
    ["lacks a column", TABLE.replace("Postcode", "Zip"), ".csv", 'missing columns "Postcode"'],
    ["repeats a column", TABLE.replace("Phone number", "Name"), ".csv", "the column Name twice"],
    ["has no dentist", TABLE.replaceAll("Dentist", "Hospice"), ".csv", "has no usable rows"],
    ["ends inside a row", TABLE.slice(0, -12), ".csv", "row 3 has 8 fields, expected 9"],
    [
      "ends inside a quote",
      TABLE.slice(0, TABLE.indexOf("40 Mill")),
      ".csv",
      "row 3 has an unclosed quote",
    ],
    [
      "has an unquoted comma",
      TABLE.replace("Park Dental", "Park, Dental"),
      ".csv",
      "must be quoted",
    ],
    ["is a truncated archive", gzipSync(TABLE).subarray(0, -9), ".gz", "is truncated"],
    ["is not an archive", TABLE, ".zip", "cannot be read"],
    ["is not UTF-8", Buffer.from(TABLE, "latin1"), ".csv", "is not UTF-8 text"],
  ])("changes nothing when it %s", async (_, file, extension, expectedMessage) => {
    await importFiles("cqc", buildCqcFile(listCqcRows(3)));
    const expectedPractices = await listOpenPractices();

    await expect(importFiles("cqc", file, { extension })).rejects.toThrow(expectedMessage);

    expect(await listOpenPractices()).toEqual(expectedPractices);
  });

  it("is named when it does not exist", async () => {
    await expect(importFiles("cqc", [], { paths: ["missing.csv"] })).rejects.toThrow(
      "missing.csv does not exist",
    );
  });
});
