import { sql } from "kysely";
import type { Database } from "../../db/database.ts";
import { upsertRows } from "../../db/upsertRows.ts";
import { runDirectoryTransaction } from "../practices/directoryTransaction.ts";
import { rebuildPractices } from "../practices/rebuildPractices.ts";
import {
  computeBundledChecksum,
  readBundledCentroids,
  readBundledTowns,
} from "./bundledGazetteer.ts";
import { savePlaces } from "./savePlaces.ts";

/** Loads the towns and postcode centroids in data/, unless the same files are already loaded. */
export async function loadBundledGazetteer(db: Database): Promise<void> {
  const checksum = await computeBundledChecksum();
  const loaded = await db.selectFrom("bundledGazetteer").select("checksum").executeTakeFirst();
  if (loaded?.checksum === checksum) return;

  const towns = await readBundledTowns();
  const centroids = await readBundledCentroids();
  const centroidRows = centroids.map(({ code, town, lat, lng }) => ({ code, town, lat, lng }));
  await runDirectoryTransaction(db, async (transaction) => {
    await savePlaces(transaction, "bundled", towns);
    await transaction.deleteFrom("postcodeCentroids").execute();
    await upsertRows(transaction, "postcodeCentroids", ["code"], centroidRows);
    await sql`ANALYZE postcode_centroids`.execute(transaction);
    await rebuildPractices(transaction);
    await transaction.deleteFrom("bundledGazetteer").execute();
    await transaction.insertInto("bundledGazetteer").values({ checksum }).execute();
  });
}
