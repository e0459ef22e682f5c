import {
  countBy,
  groupBy,
  mapValues,
  maxBy,
  median,
  minBy,
  omit,
  round,
  sortBy,
  sumBy,
  uniq,
} from "es-toolkit";
import { readPostcodes } from "../../src/features/imports/gazetteer/readPostcodes.ts";
import type { ImportLog } from "../../src/features/imports/importLog.ts";
import type { BundledCentroid, BundledTown } from "../../src/features/places/bundledGazetteer.ts";
import { getDistrict, getSector } from "../../src/features/places/postcodeParts.ts";
import {
  computeDistanceKm,
  createSpatialIndex,
  type Coordinates,
} from "../../src/features/places/spatialIndex.ts";
import { nationSchema, type Nation } from "../../src/features/practices/schemas.ts";
import { normalizeSearchText } from "../../src/features/search/searchWords.ts";
import type { PostalPlace } from "./readGeoNames.ts";

type Centroid = Omit<BundledCentroid, "town" | "nation">;
type TownLookup = (name: string, point: Coordinates) => BundledTown[];

const MAX_TOWN_DISTANCE_KM = 25;
const MIN_POPULATION = 300;
/** The postal file puts these 1.6 km from the city centre, on one point with outer districts. */
const CENTRAL_BELFAST_DISTRICTS = ["BT1", "BT2"];

export async function buildCentroids(
  postcodesPath: string,
  towns: BundledTown[],
  postalPlaces: PostalPlace[],
  log: ImportLog,
): Promise<BundledCentroid[]> {
  const townIndex = createSpatialIndex(towns);
  const findTowns = createTownLookup(towns);
  const placesByDistrict = groupBy(postalPlaces, (place) => place.district);
  const placesByArea = groupBy(postalPlaces, (place) => getArea(place.district));
  // The area BT is a whole nation, so it has no main town.
  const mainTownByArea = mapValues(omit(placesByArea, ["BT"]), findCommonestName);
  const centroids = [
    ...(await computeBritishCentroids(postcodesPath, log)),
    ...Object.entries(placesByDistrict)
      .filter(([district]) => district.startsWith("BT"))
      .map(([district, places]) => estimateCentroid(district, places, findTowns)),
  ];

  return sortBy(centroids, ["code"]).map(({ code, postcodeCount, ...point }) => {
    const districtTowns = (placesByDistrict[getDistrict(code)] ?? []).flatMap((place) =>
      findTowns(place.name, point),
    );
    const candidates = [
      ...(districtTowns.length > 0 ? districtTowns : townIndex.findNearest(point, 5)),
      ...findTowns(mainTownByArea[getArea(code)] ?? "", point),
    ];
    // A town's radius grows with the square root of its population.
    const town = minBy(
      candidates,
      (candidate) =>
        (computeDistanceKm(candidate, point) + 1) /
        Math.sqrt(candidate.population + MIN_POPULATION),
    );
    if (!town) throw new Error(`No town is near ${code}`);
    const [lat, lng] = [round(point.lat, 4), round(point.lng, 4)];
    return { code, town: town.name, nation: getNation(town), postcodeCount, lat, lng };
  });
}

function getArea(code: string): string {
  return code.replace(/\d.*/, "");
}

function findCommonestName(places: PostalPlace[]): string | undefined {
  const countByName = countBy(places, (place) => place.name);
  return maxBy(places, (place) => countByName[place.name] ?? 0)?.name;
}

function createTownLookup(towns: BundledTown[]): TownLookup {
  const entries = towns.flatMap((town) =>
    [town.name, ...town.alternateNames].map((name) => ({ name, town })),
  );
  const entriesByName = groupBy(entries, (entry) => normalizeSearchText(entry.name));
  return (name, point) =>
    (entriesByName[normalizeSearchText(name)] ?? [])
      .map((entry) => entry.town)
      .filter((town) => computeDistanceKm(town, point) <= MAX_TOWN_DISTANCE_KM);
}

/** Uses the median of the postcodes' coordinates, which outlying farms do not shift. */
async function computeBritishCentroids(path: string, log: ImportLog): Promise<Centroid[]> {
  const pointsByCode = new Map<string, Coordinates[]>();
  for await (const { code, ...point } of readPostcodes([path], log)) {
    // The licence of the Northern Irish postcodes does not permit redistribution.
    if (code.startsWith("BT")) continue;
    // London's SW1A is also part of SW1.
    const district = getDistrict(code);
    for (const parentCode of uniq([getSector(code), district, district.replace(/[A-Z]$/, "")])) {
      if (!pointsByCode.has(parentCode)) pointsByCode.set(parentCode, []);
      pointsByCode.get(parentCode)?.push(point);
    }
  }
  return [...pointsByCode].map(([code, points]) => ({
    code,
    postcodeCount: points.length,
    lat: median(points.map((point) => point.lat)),
    lng: median(points.map((point) => point.lng)),
  }));
}

/** Averages the places that GeoNames lists in a district, weighted by their population. */
function estimateCentroid(code: string, places: PostalPlace[], findTowns: TownLookup): Centroid {
  if (CENTRAL_BELFAST_DISTRICTS.includes(code)) {
    const [city] = places.flatMap((place) => findTowns("Belfast", place));
    if (city) return { code, postcodeCount: 0, lat: city.lat, lng: city.lng };
  }
  // Belfast's own coordinates are the same in each of its 17 districts.
  const localPlaces = places.filter((place) => place.isLocated && place.name !== "Belfast");
  const points = (localPlaces.length > 0 ? localPlaces : places).map((place) => ({
    ...place,
    weight: (findTowns(place.name, place)[0]?.population ?? 0) + MIN_POPULATION,
  }));
  const totalWeight = sumBy(points, (point) => point.weight);
  return {
    code,
    postcodeCount: 0,
    lat: sumBy(points, (point) => point.lat * point.weight) / totalWeight,
    lng: sumBy(points, (point) => point.lng * point.weight) / totalWeight,
  };
}

function getNation({ areas }: BundledTown): Nation {
  const areaKeys = areas.map((area) => area.toLowerCase().replace(" ", "_"));
  return nationSchema.parse(nationSchema.options.find((nation) => areaKeys.includes(nation)));
}
