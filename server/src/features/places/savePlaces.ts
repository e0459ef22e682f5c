import { sortBy, uniqBy } from "es-toolkit";
import { sql } from "kysely";
import type { Database } from "../../db/database.ts";
import type { PlaceNameRow, PlaceSource } from "../../db/directoryTables.ts";
import { upsertRows } from "../../db/upsertRows.ts";
import { listPrefixes, normalizeSearchText } from "../search/searchWords.ts";
import { addVocabularyWords } from "../search/spelling.ts";

export interface GazetteerPlace {
  id: string;
  name: string;
  label: string;
  alternateNames: string[];
  areas: string[];
  /** Null for a village from the ONS index, which gives none. */
  population: number | null;
  lat: number;
  lng: number;
}

// Suggestions rank in this order, and by population within each group:
// 1. a town's whole name; 2. the start of a large town's name; 3. a whole translated name;
// 4. a village's whole name; 5. the start of any other town's name, translated name or village's.
const WHOLE_TOWN_NAME_SCORE = 100_000_000;
const LARGE_TOWN_POPULATION = 50_000;
const MIN_TOWN_POPULATION = 500;
const MIN_TRANSLATED_PREFIX_LENGTH = 5;
const MIN_CORRECTED_PREFIX_LENGTH = 5;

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

function buildPlaceNames(place: GazetteerPlace): PlaceNameRow[] {
  const name = normalizeSearchText(place.name);
  const alternateNames = place.alternateNames.map(normalizeSearchText);
  // An alternate that is part of the name ("Hull") ranks as the name does.
  const shortNames = alternateNames.filter((alternate) => ` ${name} `.includes(` ${alternate} `));
  const ownNames = [name, ...shortNames].flatMap(listNameForms);
  const population = place.population === null ? 0 : place.population + MIN_TOWN_POPULATION;
  const magnitude = Math.round(Math.log2(population + 1));

  const ownRows = ownNames.map((searchName) => ({
    searchName,
    placeId: place.id,
    minPrefixLength: 1,
    prefixScore: population,
    exactScore: population > 0 ? WHOLE_TOWN_NAME_SCORE + population : LARGE_TOWN_POPULATION,
  }));
  const otherRows = [...alternateNames, name.replaceAll(" ", "")].map((searchName) => ({
    searchName,
    placeId: place.id,
    minPrefixLength: Math.min(searchName.length, MIN_TRANSLATED_PREFIX_LENGTH),
    prefixScore: magnitude - 1,
    exactScore: LARGE_TOWN_POPULATION + magnitude - 1,
  }));
  return uniqBy([...ownRows, ...otherRows], (row) => row.searchName);
}

/** Adds the forms that people use for names such as "royal leamington spa" or "stoke on trent". */
function listNameForms(name: string): string[] {
  return [
    name,
    name.replace(/^(the|royal) /, ""),
    name.replace(/ (on|upon|under|in|by|next|super) .+/, ""),
    name.replace(" upon ", " on "),
    name.replace(" on ", " upon "),
    // Queries have "saint" normalized to "st", so this form serves "sai" and misspellings.
    name.replace(/^st /, "saint "),
  ];
}

/** Includes the prefixes of large towns' words, so that "manchst" is corrected mid-word. */
function listCorrectionTargets({ searchName, prefixScore }: PlaceNameRow): string[] {
  const words = searchName.split(" ");
  if (prefixScore < LARGE_TOWN_POPULATION) return words;
  return [...words, ...words.flatMap((word) => listPrefixes(word, MIN_CORRECTED_PREFIX_LENGTH))];
}
