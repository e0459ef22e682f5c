import { sortBy } from "es-toolkit";
import { sql } from "kysely";
import type { Database } from "../../db/database.ts";
import type { PlaceSource } from "../../db/directoryTables.ts";
import { upsertRows } from "../../db/upsertRows.ts";
import { normalizeSearchText } from "../search/searchWords.ts";
import { addVocabularyWords } from "../search/spelling.ts";
import { buildPlaceNames, listCorrectionTargets, type GazetteerPlace } from "./placeNames.ts";

/** Replaces the places of `source`. */
export async function savePlaces(
  db: Database,
  source: PlaceSource,
  places: GazetteerPlace[],
): Promise<{ writtenCount: number; deletedCount: number }> {
  const ids = places.map((place) => place.id);
  const { numDeletedRows } = await db
    .deleteFrom("places")
    .where("source", "=", source)
    .where(sql<boolean>`NOT EXISTS (SELECT FROM unnest(${ids}::text[]) AS kept WHERE kept = id)`)
    .executeTakeFirstOrThrow();
  const rows = places.map(({ id, name, label, areas, lat, lng }) => {
    return { id, source, name, label, searchAreas: normalizeSearchText(areas.join(" ")), lat, lng };
  });
  const writtenCount = await upsertRows(db, "places", ["id"], rows);

  const names = sortBy(places.flatMap(buildPlaceNames), ["searchName"]);
  await db
    .deleteFrom("placeNames")
    .where("placeId", "in", db.selectFrom("places").select("id").where("source", "=", source))
    .execute();
  await upsertRows(db, "placeNames", ["placeId", "searchName"], names);
  await addVocabularyWords(db, "places", names.flatMap(listCorrectionTargets));
  await sql`ANALYZE places, place_names, spelling_patterns`.execute(db);
  return { writtenCount, deletedCount: Number(numDeletedRows) };
}
