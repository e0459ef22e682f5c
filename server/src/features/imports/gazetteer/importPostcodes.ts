import { sql } from "kysely";
import type { Database } from "../../../db/database.ts";
import { rebuildPractices } from "../../practices/rebuildPractices.ts";
import { recordEdition } from "../editions.ts";
import type { ImportCounts, ImportInput } from "../importer.ts";
import { readPostcodes, type Postcode } from "./readPostcodes.ts";

const BATCH_SIZE = 5000;

/**
 * Streams the files into a temporary table, and applies its differences to postcodes. That takes
 * only row locks, so searches read the previous edition until the commit.
 */
export async function importPostcodes(db: Database, input: ImportInput): Promise<ImportCounts> {
  const { rowCount, lastCodes } = await stagePostcodes(db, input);
  await recordEdition(db, input, {
    dataset: "postcodes",
    keyCount: rowCount,
    keys: lastCodes,
    hasAnyKey: async (codes) => {
      const { rows } = await sql`SELECT FROM staged_postcodes WHERE code = ANY(${codes})`.execute(
        db,
      );
      return rows.length > 0;
    },
  });

  input.log.reportProgress(`Saving ${rowCount} postcodes`);
  const deleted = await sql`
    DELETE FROM postcodes
    WHERE NOT EXISTS (SELECT FROM staged_postcodes AS staged WHERE staged.code = postcodes.code)
  `.execute(db);
  const updated = await sql`
    UPDATE postcodes SET lat = staged.lat, lng = staged.lng
    FROM staged_postcodes AS staged
    WHERE staged.code = postcodes.code AND (staged.lat, staged.lng) <> (postcodes.lat, postcodes.lng)
  `.execute(db);
  const inserted = await sql`
    INSERT INTO postcodes
    SELECT DISTINCT ON (code) * FROM staged_postcodes AS staged
    WHERE NOT EXISTS (SELECT FROM postcodes WHERE postcodes.code = staged.code)
    ORDER BY code
  `.execute(db);
  await sql`ANALYZE postcodes`.execute(db);

  const { writtenCount } = await rebuildPractices(db);
  input.log.reportProgress(`Relocated ${writtenCount} practices`);
  return {
    addedCount: Number(inserted.numAffectedRows),
    updatedCount: Number(updated.numAffectedRows),
    closedCount: Number(deleted.numAffectedRows),
  };
}

async function stagePostcodes(
  db: Database,
  { paths, log }: ImportInput,
): Promise<{ rowCount: number; lastCodes: string[] }> {
  await sql`CREATE TEMPORARY TABLE staged_postcodes (LIKE postcodes) ON COMMIT DROP`.execute(db);
  let rowCount = 0;
  let batch: Postcode[] = [];
  for await (const postcode of readPostcodes(paths, log)) {
    if (batch.length === BATCH_SIZE) {
      await insertBatch(db, batch);
      batch = [];
    }
    batch.push(postcode);
    rowCount++;
  }
  await insertBatch(db, batch);
  await sql`ANALYZE staged_postcodes`.execute(db);
  return { rowCount, lastCodes: batch.map((postcode) => postcode.code) };
}

async function insertBatch(db: Database, batch: Postcode[]): Promise<void> {
  // No value needs quoting, and an array literal is parsed several times faster than JSON.
  const formatArray = (column: keyof Postcode): string =>
    `{${batch.map((postcode) => postcode[column]).join()}}`;
  await sql`
    INSERT INTO staged_postcodes (code, lat, lng)
    SELECT unnest(${formatArray("code")}::text[]),
      unnest(${formatArray("lat")}::float[]),
      unnest(${formatArray("lng")}::float[])
  `.execute(db);
}
