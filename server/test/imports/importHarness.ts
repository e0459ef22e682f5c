import { randomUUID } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeEach } from "vitest";
import type { Database } from "../../src/db/database.ts";
import type { ImportInput } from "../../src/features/imports/importer.ts";
import { ImportLog } from "../../src/features/imports/importLog.ts";
import { runImport, type ImportFormat } from "../../src/features/imports/runImport.ts";
import { createTestDatabase } from "../support/testDatabase.ts";

export const CURRENT_DATE = "2027-01-15";

export const CENTROIDS = [
  { code: "LS1", town: "Leeds", lat: 53.798, lng: -1.549 },
  { code: "LS1 4", town: "Leeds", lat: 53.795, lng: -1.552 },
  { code: "G1", town: "Glasgow", lat: 55.86, lng: -4.247 },
  { code: "CF10", town: "Cardiff", lat: 51.476, lng: -3.174 },
  { code: "BT1", town: "Belfast", lat: 54.6, lng: -5.928 },
];

const IMPORTED_TABLES = [
  "practices",
  "registerEntries",
  "nhsRecords",
  "nhsOpeningTimes",
  "practiceOverrides",
  "postcodes",
  "datasetEditions",
] as const;

type FileContent = string | Uint8Array;
type ImportOptions = Partial<ImportInput> & { extension?: string };

/** Returns a function that writes each content to a file, and imports those files into `db`. */
export async function createFileImporter(db: Database) {
  const directory = await mkdtemp(join(tmpdir(), "toothnote-import-"));
  afterAll(() => rm(directory, { recursive: true }));

  return async function importFiles(
    format: ImportFormat,
    contents: FileContent | FileContent[],
    { extension = ".csv", ...input }: ImportOptions = {},
  ) {
    const paths = [];
    for (const content of [contents].flat()) {
      const path = join(directory, randomUUID() + extension);
      await writeFile(path, content);
      paths.push(path);
    }
    const log = new ImportLog(() => undefined);
    return runImport(db, format, {
      paths,
      currentDate: CURRENT_DATE,
      allowsShrink: false,
      log,
      ...input,
    });
  };
}

/** Creates a database that knows only CENTROIDS, and empties its imported tables before each test. */
export async function createImportHarness() {
  const { db } = await createTestDatabase();
  await db.insertInto("postcodeCentroids").values(CENTROIDS).execute();
  beforeEach(async () => {
    await clearImports();
  });

  async function clearImports() {
    for (const table of IMPORTED_TABLES) await db.deleteFrom(table).execute();
  }

  function listOpenPractices() {
    return db
      .selectFrom("practices")
      .selectAll()
      .where("isOpen", "=", true)
      .orderBy("searchName")
      .orderBy("id")
      .execute();
  }

  return { db, importFiles: await createFileImporter(db), clearImports, listOpenPractices };
}
