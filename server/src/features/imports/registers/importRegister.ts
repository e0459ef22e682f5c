import { differenceBy, uniq } from "es-toolkit";
import { upsertRows } from "../../../db/upsertRows.ts";
import { rebuildPractices } from "../../practices/rebuildPractices.ts";
import { recordEdition } from "../editions.ts";
import type { Importer } from "../importer.ts";
import { assignPracticeIds } from "./assignPracticeIds.ts";
import { mergeListings } from "./mergeListings.ts";
import { readListings } from "./readListings.ts";
import type { RegisterFormat } from "./registerFormats.ts";

/** The importer makes its files the whole register of a nation, and closes every other practice. */
export function createRegisterImporter(format: RegisterFormat): Importer {
  return async (db, input) => {
    const listings = await readListings(format, input);
    const keys = uniq(listings.map(({ identity, postcode }) => `${identity.nameKey} ${postcode}`));
    await recordEdition(db, input, { dataset: format.nation, keyCount: keys.length, keys });

    const storedEntries = await db
      .selectFrom("registerEntries")
      .selectAll()
      .where("nation", "=", format.nation)
      .execute();
    const entries = assignPracticeIds(format, mergeListings(listings), storedEntries);
    input.log.reportProgress(`Merged ${listings.length} rows into ${entries.length} practices`);

    const openEntries = storedEntries.filter((entry) => entry.isOpen);
    const addedCount = differenceBy(entries, openEntries, (entry) => entry.practiceId).length;
    const closedEntries = differenceBy(openEntries, entries, (entry) => entry.practiceId).map(
      (entry) => ({ ...entry, isOpen: false }),
    );
    const writtenCount = await upsertRows(db, "registerEntries", ["practiceId"], entries);
    const closedCount = await upsertRows(db, "registerEntries", ["practiceId"], closedEntries);

    const { unlocatedEntries } = await rebuildPractices(db);
    for (const { name, postcode, nation, isOpen } of unlocatedEntries) {
      if (isOpen && nation === format.nation) {
        input.log.skipRow("postcode district not in the gazetteer", `${name}, ${postcode}`);
      }
    }
    return { addedCount, updatedCount: writtenCount - addedCount, closedCount };
  };
}
