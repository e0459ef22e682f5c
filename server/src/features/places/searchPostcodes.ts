import { uniqBy } from "es-toolkit";
import { sql } from "kysely";
import type { Database } from "../../db/database.ts";
import type { PostcodeCentroid } from "../../db/directoryTables.ts";
import { getDistrict, getSector } from "./postcodeParts.ts";
import { parsePostcodeQuery } from "./postcodeQuery.ts";
import { MAX_SUGGESTION_COUNT, type Place } from "./schemas.ts";

export const POSTCODE_ID_PREFIX = "postcode:";

const MAX_READING_COUNT = 6;

/** Suggests places for the longest run of `words` that is a known postcode, sector or district. */
export async function searchPostcodes(db: Database, words: string[]): Promise<Place[]> {
  const places: Place[] = [];
  let matchedLength = 0;
  for (const { outward, inward } of parsePostcodeQuery(words).slice(0, MAX_READING_COUNT)) {
    const length = outward.length + inward.length;
    if (length < matchedLength) break;
    const matches = inward
      ? await searchSector(db, `${outward} ${inward}`)
      : await searchDistricts(db, outward);
    if (matches.length > 0) matchedLength = length;
    places.push(...matches);
  }
  return uniqBy(places, (place) => place.placeId).slice(0, MAX_SUGGESTION_COUNT);
}

export async function searchDistricts(db: Database, prefix: string): Promise<Place[]> {
  const districts = await db
    .selectFrom("postcodeCentroids")
    .selectAll()
    .where("code", "^@", prefix)
    .where("code", "not like", "% %")
    .orderBy(sql`length(code)`)
    // SW1A is part of SW1, and SW10 is not.
    .orderBy(sql`code ~ '[0-9]$'`)
    .orderBy("code")
    .limit(MAX_SUGGESTION_COUNT)
    .execute();
  return districts.map(convertToPlace);
}

/** Finds the district, sector or full postcode that equals `code`. */
export async function findPostcodePlace(db: Database, code: string): Promise<Place | undefined> {
  const places = await searchSector(db, code);
  return places.find((place) => place.placeId === POSTCODE_ID_PREFIX + code);
}

/** Returns the full postcodes that start with `code`, else its sector, else its district. */
async function searchSector(db: Database, code: string): Promise<Place[]> {
  const centroid = await db
    .selectFrom("postcodeCentroids")
    .selectAll()
    .where("code", "in", [getSector(code), getDistrict(code)])
    .orderBy("code", "desc")
    .executeTakeFirst();
  const centroidPlaces = centroid ? [convertToPlace(centroid)] : [];
  if (code === getSector(code)) return centroidPlaces;

  const postcodes = await db
    .selectFrom("postcodes")
    .selectAll()
    .where("code", "^@", code)
    .orderBy("code")
    .limit(MAX_SUGGESTION_COUNT)
    .execute();
  if (postcodes.length === 0) return centroidPlaces;
  return postcodes.map((postcode) => convertToPlace({ ...postcode, town: centroid?.town ?? "" }));
}

function convertToPlace({ code, town, lat, lng }: PostcodeCentroid): Place {
  return { placeId: POSTCODE_ID_PREFIX + code, label: town ? `${code}, ${town}` : code, lat, lng };
}
