import { partition, sortBy, uniq, uniqBy } from "es-toolkit";
import type { Database } from "../../../db/database.ts";
import { readBundledTowns } from "../../places/bundledGazetteer.ts";
import { labelNamesakes, removeDuplicatePlaces } from "../../places/namesakes.ts";
import type { GazetteerPlace } from "../../places/placeNames.ts";
import { savePlaces } from "../../places/savePlaces.ts";
import { splitSearchWords } from "../../search/searchWords.ts";
import { recordEdition } from "../editions.ts";
import type { ImportCounts, ImportInput } from "../importer.ts";
import { buildLabel, readLocalities, type Locality } from "./readLocalities.ts";

const MAX_BUILT_UP_RADIUS_KM = 20;

/** Adds the localities that the bundled gazetteer lacks, in place of the previous edition's. */
export async function importPlaceNames(db: Database, input: ImportInput): Promise<ImportCounts> {
  const localities = await readLocalities(input.paths, input.log);
  const keys = uniq(localities.map((locality) => locality.localityId));
  await recordEdition(db, input, { dataset: "place names", keyCount: keys.length, keys });

  const towns = await readBundledTowns();
  const centroids = await db.selectFrom("postcodeCentroids").selectAll().execute();
  const places = labelNamesakes([...towns, ...listNewPlaces(localities, towns)], centroids);
  const villages = places.filter((place) => place.population === null);
  const storedVillages = await db
    .selectFrom("places")
    .select("id")
    .where("source", "=", "ons")
    .execute();

  input.log.reportProgress(`Saving ${villages.length} places that are not bundled or repeated`);
  const { writtenCount, deletedCount } = await savePlaces(db, "ons", villages);
  const addedCount = villages.length - (storedVillages.length - deletedCount);
  return { addedCount, updatedCount: writtenCount - addedCount, closedCount: deletedCount };
}

function listNewPlaces(localities: Locality[], towns: GazetteerPlace[]): GazetteerPlace[] {
  const [builtUpAreas, villages] = partition(
    sortBy(localities, ["localityId", "name", "lat", "lng"]),
    (locality) => locality.isBuiltUpArea,
  );
  const newVillages = removeDuplicatePlaces(villages.map(convertToPlace), towns);
  // A few hundred places, such as St Ives in Cambridgeshire, are listed only as built-up areas.
  const newAreas = removeDuplicatePlaces(
    builtUpAreas.map(convertToPlace),
    [...towns, ...newVillages],
    MAX_BUILT_UP_RADIUS_KM,
  );
  return uniqBy([...newVillages, ...newAreas], (place) => place.id);
}

function convertToPlace(locality: Locality): GazetteerPlace {
  const { localityId, name, areas, lat, lng } = locality;
  // A locality's English name and its Welsh or Gaelic name share one localityId.
  const id = `ons:${localityId}:${splitSearchWords(name).join("")}`;
  const label = buildLabel(name, locality);
  return { id, name, label, areas, alternateNames: [], population: null, lat, lng };
}
