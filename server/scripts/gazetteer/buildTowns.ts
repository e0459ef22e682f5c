import { sortBy, uniq, uniqBy } from "es-toolkit";
import { buildLabel, type Locality } from "../../src/features/imports/gazetteer/readLocalities.ts";
import type { BundledTown } from "../../src/features/places/bundledGazetteer.ts";
import { removeDuplicatePlaces } from "../../src/features/places/namesakes.ts";
import { createSpatialIndex } from "../../src/features/places/spatialIndex.ts";
import { normalizeSearchText } from "../../src/features/search/searchWords.ts";
import type { City, PostalPlace } from "./readGeoNames.ts";

type AreaPoint = Omit<Locality, "onsId">;

const COUNCIL_TITLE_PATTERN =
  /^(.*(borough|city|county|district) of|sir) | (county borough|council)$/i;

/** Excludes airport codes, lower-case transliterations and other scripts. */
const LATIN_NAME_PATTERN = /^(?=.*[a-z])\p{Lu}[\p{Script=Latin} '’.-]+$/u;

/** Takes names and populations from GeoNames, and each town's county from its nearest locality. */
export function buildTowns(
  cities: City[],
  localities: Locality[],
  postalPlaces: PostalPlace[],
): BundledTown[] {
  const areaIndex = createSpatialIndex([...localities, ...listNorthernIrishAreas(postalPlaces)]);
  const settlements = cities.filter((city) => !city.name.endsWith(" County Borough"));
  const towns = sortBy(settlements, [(city) => -city.population]).map((city) => {
    const name = city.name.replace(/^(Saint|St\.) /, "St ").replace(/,.*| \(.*/, "");
    const neighbours = areaIndex
      .findNearest(city, 40)
      .filter((area) => area.nation === city.nation);
    const area =
      neighbours.find((point) => normalizeSearchText(point.name) === normalizeSearchText(name)) ??
      neighbours[0];
    if (!area) throw new Error(`No locality in ${city.nation} is near ${name}`);
    const latinNames = city.alternateNames.filter((text) => LATIN_NAME_PATTERN.test(text));
    return {
      id: `geonames:${city.geonameId}`,
      name,
      label: buildLabel(name, name === "Belfast" ? { ...area, labelArea: name } : area),
      population: city.population,
      lat: city.lat,
      lng: city.lng,
      areas: uniq([...area.areas, city.council.replace(COUNCIL_TITLE_PATTERN, "")]).filter(Boolean),
      alternateNames: uniqBy([name, ...latinNames], normalizeSearchText).slice(1),
    };
  });
  return removeDuplicatePlaces(towns);
}

/** The ONS index omits Northern Ireland, so its counties come from the GeoNames postal file. */
function listNorthernIrishAreas(postalPlaces: PostalPlace[]): AreaPoint[] {
  const nation = "Northern Ireland";
  return postalPlaces
    .filter(({ district, isLocated }) => district.startsWith("BT") && isLocated)
    .filter(({ county }) => county.startsWith("County "))
    .map(({ name, county, lat, lng }) => {
      const areas = [county, county.replace("Londonderry", "Derry"), nation];
      return { name, nation, labelArea: county, areas, lat, lng };
    });
}
