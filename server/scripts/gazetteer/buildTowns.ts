import { groupBy, median, sortBy, uniq, uniqBy } from "es-toolkit";
import { buildLabel, type Locality } from "../../src/features/imports/gazetteer/readLocalities.ts";
import type { BundledTown } from "../../src/features/places/bundledGazetteer.ts";
import { removeDuplicatePlaces } from "../../src/features/places/namesakes.ts";
import { computeDistanceKm, createSpatialIndex } from "../../src/features/places/spatialIndex.ts";
import { normalizeSearchText, splitSearchWords } from "../../src/features/search/searchWords.ts";
import type { City, PostalPlace } from "./readGeoNames.ts";

const COUNCIL_TITLE_PATTERN =
  /^(.*(borough|city|county|district) of|sir) | (county borough|council)$/i;

/** Excludes airport codes, lower-case transliterations, other scripts and councils' names. */
const ALTERNATE_NAME_PATTERN = /^(?!.*Borough)(?=.*[a-z])\p{Lu}[\p{Script=Latin} '’.-]+$/u;

const MAX_DISTRICT_RADIUS_KM = 20;

/** Takes towns from GeoNames, and their counties and Welsh or Gaelic names from `localities`. */
export function buildTowns(
  cities: City[],
  localities: Locality[],
  postalPlaces: PostalPlace[],
): BundledTown[] {
  const northernIrishLocalities = listNorthernIrishLocalities(postalPlaces);
  const localityIndex = createSpatialIndex([...localities, ...northernIrishLocalities]);
  const settlements = cities.filter((city) => !city.name.endsWith(" County Borough"));
  const towns = removeDuplicatePlaces(
    sortBy(settlements, [(city) => -city.population]).map((city) => {
      const neighbours = localityIndex.findNearest(city, 60);
      return convertToTown(
        city,
        neighbours.filter(({ nation }) => nation === city.nation),
      );
    }),
    [],
  );
  const northernIrishVillages = northernIrishLocalities.map((locality) => {
    const { name, lat, lng, areas } = locality;
    const id = `geonames:${locality.localityId}`;
    const label = buildLabel(name, locality);
    return { id, name, label, population: 0, lat, lng, areas, alternateNames: [] };
  });
  return [...towns, ...removeDuplicatePlaces(northernIrishVillages, towns, MAX_DISTRICT_RADIUS_KM)];
}

function convertToTown(city: City, neighbours: Locality[]): BundledTown {
  const name = city.name.replace(/^(Saint|St\.) /, "St ").replace(/,.*| \(.*/, "");
  const namesakes = neighbours.filter(
    (locality) => normalizeSearchText(locality.name) === normalizeSearchText(name),
  );
  const council = city.council.replace(COUNCIL_TITLE_PATTERN, "");
  // Near a boundary, the nearest locality can be on its other side.
  const locality =
    neighbours.find(({ district, labelArea }) => [district, labelArea].includes(council)) ??
    namesakes[0] ??
    neighbours[0];
  if (!locality) throw new Error(`No locality in ${city.nation} is near ${name}`);
  const translations = neighbours.filter(({ localityId }) =>
    namesakes.some((namesake) => namesake.localityId === localityId),
  );
  const alternateNames = [
    ...translations.map((translation) => translation.name),
    ...city.alternateNames.filter((text) => ALTERNATE_NAME_PATTERN.test(text)),
  ];
  return {
    id: `geonames:${city.geonameId}`,
    name,
    label: buildLabel(name, locality),
    population: city.population,
    lat: city.lat,
    lng: city.lng,
    areas: uniq([...locality.areas, council]).filter(Boolean),
    alternateNames: uniqBy([name, ...alternateNames], normalizeSearchText).slice(1),
  };
}

/**
 * The ONS index omits Northern Ireland, so the GeoNames postal file stands in for it. That file's
 * counties are often wrong near a boundary, so they narrow searches but appear in no label.
 */
function listNorthernIrishLocalities(postalPlaces: PostalPlace[]): Locality[] {
  const nation = "Northern Ireland";
  const places = postalPlaces.filter((place) => place.district.startsWith("BT") && place.isLocated);
  return Object.values(groupBy(places, (place) => place.district))
    .flatMap(removeOutliers)
    .map(({ district, name, county, lat, lng }) => ({
      localityId: `${district}:${splitSearchWords(name).join("")}`,
      name,
      isBuiltUpArea: false,
      nation,
      district: county,
      labelArea: nation,
      areas: uniq([nation, county, county.replace("Londonderry", "Derry")]).filter(Boolean),
      lat,
      lng,
    }));
}

/** Removes the places of one district that GeoNames located at a distant namesake. */
function removeOutliers(places: PostalPlace[]): PostalPlace[] {
  const centre = {
    lat: median(places.map((place) => place.lat)),
    lng: median(places.map((place) => place.lng)),
  };
  return places.filter((place) => computeDistanceKm(place, centre) <= MAX_DISTRICT_RADIUS_KM);
}
