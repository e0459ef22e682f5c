import type { Database } from "../../db/database.ts";
import { normalizeSearchText } from "../search/searchWords.ts";
import type { Place } from "./schemas.ts";
import { searchPlaceNames } from "./searchPlaceNames.ts";
import {
  findPostcodePlace,
  POSTCODE_ID_PREFIX,
  searchDistricts,
  searchPostcodes,
} from "./searchPostcodes.ts";

const POSTCODE_AREA_PATTERN = /^[a-z]{1,2}$/;
const COUNTRY_SUFFIX_PATTERN = / (u ?k|gb|united kingdom|(great )?britain)$/;

/** Returns the suggestions of the first interpretation of `query` that has any. */
export async function searchPlaces(db: Database, query: string): Promise<Place[]> {
  const text = normalizeSearchText(query).replace(COUNTRY_SUFFIX_PATTERN, "");
  if (text === "") return [];
  const words = text.split(" ");

  const postcodePlaces = await searchPostcodes(db, words);
  if (postcodePlaces.length > 0) return postcodePlaces;
  const namedPlaces = await searchPlaceNames(db, words);
  if (namedPlaces.length > 0 || !POSTCODE_AREA_PATTERN.test(text)) return namedPlaces;
  return searchDistricts(db, text.toUpperCase());
}

export function findPlace(db: Database, placeId: string): Promise<Place | undefined> {
  if (placeId.startsWith(POSTCODE_ID_PREFIX)) {
    return findPostcodePlace(db, placeId.slice(POSTCODE_ID_PREFIX.length));
  }
  return db
    .selectFrom("places")
    .select(["id as placeId", "label", "lat", "lng"])
    .where("id", "=", placeId)
    .executeTakeFirst();
}
