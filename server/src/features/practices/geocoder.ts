import { sql } from "kysely";
import type { Database } from "../../db/database.ts";
import type { RegisterEntry } from "../../db/directoryTables.ts";
import { getDistrict, getSector } from "../places/postcodeParts.ts";
import { computeDistanceKm, type Coordinates } from "../places/spatialIndex.ts";
import { normalizeSearchText } from "../search/searchWords.ts";

/** A town further than this from the postcode is a namesake of the one in the address. */
const MAX_TOWN_DISTANCE_KM = 30;
const MAX_CENTROID_DISTANCE_KM = 6;
const NON_LOCALITY_PATTERN =
  /\d|shire$|\b(road|street|lane|avenue|terrace|square|centre|estate)\b/i;

export interface PracticeLocation extends Coordinates {
  isApproximate: boolean;
  /** The town in the address, if it has one, then the town of the postcode. */
  towns: string[];
}

type Address = Pick<RegisterEntry, "addressLines" | "postcode">;
type Town = Coordinates & { name: string };

/** Returns a function that locates any of `addresses` by postcode, else sector, else district. */
export async function createGeocoder(
  db: Database,
  addresses: Address[],
): Promise<(address: Address) => PracticeLocation | undefined> {
  const postcodes = await db
    .selectFrom("postcodes")
    .selectAll()
    .where(sql<boolean>`code = ANY(${addresses.map((address) => address.postcode)})`)
    .execute();
  const centroids = await db.selectFrom("postcodeCentroids").selectAll().execute();
  const postcodeByCode = new Map(postcodes.map((row) => [row.code, row]));
  const centroidByCode = new Map(centroids.map((row) => [row.code, row]));
  const postTownNames = new Set(centroids.map((centroid) => centroid.town));
  const townsByName = await loadTownsByName(db);

  return ({ addressLines, postcode }) => {
    const sector = centroidByCode.get(getSector(postcode));
    const district = centroidByCode.get(getDistrict(postcode));
    const point = postcodeByCode.get(postcode) ?? sector ?? district;
    if (!point) return undefined;
    const addressTowns = addressLines
      .flatMap((line) => townsByName.get(normalizeSearchText(line)) ?? [])
      .filter((town) => computeDistanceKm(town, point) <= MAX_TOWN_DISTANCE_KM);
    const townNames = [
      addressTowns.at(-1)?.name ?? findLocalityLine(addressLines),
      (sector ?? district)?.town,
    ];
    const isApproximate = point === district;
    // A rural district holds several towns, and its centroid can be far from the one addressed. A
    // town with districts of its own is the post town of a wide area, and so no better a location.
    const minorTown = addressTowns.find((town) => !postTownNames.has(town.name)) ?? point;
    const isCentroidRemote =
      isApproximate && computeDistanceKm(minorTown, point) > MAX_CENTROID_DISTANCE_KM;
    const { lat, lng } = isCentroidRemote ? minorTown : point;
    return { lat, lng, isApproximate, towns: townNames.filter((name) => name !== undefined) };
  };
}

/** Returns the last line, unless it is the only one or names a street or a county. */
function findLocalityLine(addressLines: string[]): string | undefined {
  const line = addressLines.slice(1).at(-1);
  return line && !NON_LOCALITY_PATTERN.test(line) ? line : undefined;
}

async function loadTownsByName(db: Database): Promise<Map<string, Town[]>> {
  const towns = await db
    .selectFrom("places")
    .select(["name", "lat", "lng"])
    .where("source", "=", "bundled")
    .orderBy("id")
    .execute();
  const townsByName = new Map<string, Town[]>();
  for (const town of towns) {
    const name = normalizeSearchText(town.name);
    townsByName.set(name, [...(townsByName.get(name) ?? []), town]);
  }
  return townsByName;
}
