import type { Database } from "../../db/database.ts";
import { normalizeSearchText } from "../search/searchWords.ts";
import { findCorrections } from "../search/spelling.ts";
import type { Place } from "./schemas.ts";
import { searchPlaceNames } from "./searchPlaceNames.ts";
import {
  findPostcodePlace,
  POSTCODE_ID_PREFIX,
  searchDistricts,
  searchPostcodes,
} from "./searchPostcodes.ts";

const MAX_SUGGESTION_COUNT = 10;
const COUNTRY_SUFFIX_PATTERN = / (u ?k|gb|united kingdom|(great )?britain)$/;

/** Returns the suggestions of the first interpretation of `query` that has any. */
export async function searchPlaces(db: Database, query: string): Promise<Place[]> {
  const text = normalizeSearchText(query).replace(COUNTRY_SUFFIX_PATTERN, "");
  if (text === "") return [];
  const words = text.split(" ");
  const limit = MAX_SUGGESTION_COUNT;
  const searches: (() => Promise<Place[]>)[] = [
    () => searchPostcodes(db, words, limit),
    () => searchPlaceNames(db, [words], limit),
    () => (text.length <= 2 ? searchDistricts(db, text.toUpperCase(), limit) : searchMisspelt()),
  ];
  async function searchMisspelt(): Promise<Place[]> {
    const corrections = await findCorrections(db, "places", words);
    return searchPlaceNames(db, [...corrections, [words.join("")]], limit);
  }
  for (const search of searches) {
    const places = await search();
    if (places.length > 0) return places;
  }
  return [];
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
