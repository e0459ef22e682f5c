import { uniqBy } from "es-toolkit";
import type { PlaceNameRow } from "../../db/directoryTables.ts";
import { listPrefixes, normalizeSearchText } from "../search/searchWords.ts";

export interface GazetteerPlace {
  id: string;
  name: string;
  label: string;
  alternateNames: string[];
  /** The county or council area of the label, then the other areas that contain the place. */
  areas: string[];
  /** Null for a village from the ONS index, which gives none. */
  population: number | null;
  lat: number;
  lng: number;
}

// Suggestions rank in this order, and by population within each group:
// 1. a town's whole name
// 2. the start of a large town's name
// 3. a town's whole translated name or county
// 4. a village's whole name
// 5. the start of any other town's name
// 6. the start of a translated name, then of a village's name
export const WHOLE_TOWN_NAME_SCORE = 100_000_000;
export const LARGE_TOWN_SCORE = 50_000;
export const MIN_TOWN_SCORE = 500;

const MIN_POPULATION_FOR_COUNTY = 5000;
const MIN_TRANSLATED_PREFIX_LENGTH = 5;
const MIN_CORRECTED_PREFIX_LENGTH = 5;

/** Returns a row for each text that finds `place`. */
export function buildPlaceNames(place: GazetteerPlace): PlaceNameRow[] {
  const name = normalizeSearchText(place.name);
  const alternateNames = place.alternateNames.map(normalizeSearchText);
  const townScore = place.population === null ? 0 : MIN_TOWN_SCORE + place.population;
  const magnitude = Math.round(10 * Math.log2(townScore + 1));

  // An alternate that is part of the name ("Hull") ranks as the name does.
  const shortNames = alternateNames.filter((alternate) => ` ${name} `.includes(` ${alternate} `));
  const wholeNameScore = townScore > 0 ? WHOLE_TOWN_NAME_SCORE + townScore : LARGE_TOWN_SCORE;
  const ownRows = [name, ...shortNames].flatMap(listNameForms).map((searchName) => ({
    searchName,
    placeId: place.id,
    minPrefixLength: 1,
    prefixScore: townScore,
    exactScore: searchName === name ? wholeNameScore : wholeNameScore - 1,
  }));

  const buildOtherRow = (searchName: string, minPrefixLength: number): PlaceNameRow => ({
    searchName,
    placeId: place.id,
    minPrefixLength: Math.min(searchName.length, minPrefixLength),
    prefixScore: magnitude - 1,
    exactScore: LARGE_TOWN_SCORE + magnitude - 1,
  });
  const otherNames = [...alternateNames, name.replaceAll(" ", "")];
  const counties = townScore >= MIN_POPULATION_FOR_COUNTY ? place.areas.slice(0, 1) : [];
  const otherRows = [
    ...otherNames.map((text) => buildOtherRow(text, MIN_TRANSLATED_PREFIX_LENGTH)),
    ...counties.map((county) => buildOtherRow(normalizeSearchText(county), Infinity)),
  ];
  return uniqBy([...ownRows, ...otherRows], (row) => row.searchName);
}

/** Includes the prefixes of large towns' words, so that "manchst" is corrected mid-word. */
export function listCorrectionTargets({ searchName, prefixScore }: PlaceNameRow): string[] {
  const words = searchName.split(" ");
  if (prefixScore < LARGE_TOWN_SCORE) return words;
  return [...words, ...words.flatMap((word) => listPrefixes(word, MIN_CORRECTED_PREFIX_LENGTH))];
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
