import type { Database } from "../src/db/database.ts";
import { upsertRows } from "../src/db/upsertRows.ts";
import { readBundledCentroids } from "../src/features/places/bundledGazetteer.ts";
import { runDirectoryTransaction } from "../src/features/practices/directoryTransaction.ts";
import { rebuildPractices } from "../src/features/practices/rebuildPractices.ts";
import { generatePractices } from "./practiceSeed/generatePractices.ts";
import { buildLeedsPractices } from "./practiceSeed/leedsPractices.ts";

/**
 * Adds about 12,000 fictional practices to a database that has the bundled gazetteer and no
 * practice. They are stored as register entries, so importing a nation's real register closes them.
 */
export async function seedPractices(db: Database): Promise<void> {
  if (await db.selectFrom("practices").select("id").limit(1).executeTakeFirst()) return;

  const now = new Date();
  const centroids = await readBundledCentroids();
  const practices = [...buildLeedsPractices(now), ...generatePractices(centroids, now)];
  const entries = practices.map(({ entry }) => entry);
  const overrides = practices.map(({ entry: { practiceId }, details }) => ({
    practiceId,
    details,
  }));
  await runDirectoryTransaction(db, async (transaction) => {
    await upsertRows(transaction, "registerEntries", ["practiceId"], entries);
    await upsertRows(transaction, "practiceOverrides", ["practiceId"], overrides);
    await rebuildPractices(transaction);
  });
}
