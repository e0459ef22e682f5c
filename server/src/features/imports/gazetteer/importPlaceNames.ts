import { partition, sortBy, uniq, uniqBy } from "es-toolkit";
import type { Database } from "../../../db/database.ts";
import { labelNamesakes, removeDuplicatePlaces } from "../../places/namesakes.ts";
import { savePlaces, type GazetteerPlace } from "../../places/savePlaces.ts";
import { splitSearchWords } from "../../search/searchWords.ts";
import { recordEdition } from "../editions.ts";
import type { ImportCounts, ImportInput } from "../importer.ts";
import { buildLabel, readLocalities, type Locality } from "./readLocalities.ts";

/** Adds the localities that the bundled gazetteer lacks, in place of the previous edition's. */
export async function importPlaceNames(db: Database, input: ImportInput): Promise<ImportCounts> {
  const localities = await readLocalities(input.paths, input.log);
  const keys = uniq(localities.map((locality) => locality.onsId));
  await recordEdition(db, input, { dataset: "place names", keyCount: keys.length, keys });

  const storedPlaces = await db.selectFrom("places").selectAll().execute();
  const [towns, storedVillages] = partition(storedPlaces, (place) => place.source === "bundled");
  const centroids = await db.selectFrom("postcodeCentroids").selectAll().execute();
  const candidates = uniqBy(
    sortBy(localities.map(convertToPlace), ["id", "label", "lat", "lng"]),
    (place) => place.id,
  );
  // The towns come first, so a locality that repeats a town's name or label is the one to change.
  const villages = labelNamesakes(
    removeDuplicatePlaces([...towns, ...candidates]),
    centroids,
  ).filter((place): place is GazetteerPlace => !("source" in place));

  input.log.reportProgress(`Saving ${villages.length} places that are not bundled or repeated`);
  const { writtenCount, deletedCount } = await savePlaces(db, "ons", villages);
  const addedCount = villages.length - (storedVillages.length - deletedCount);
  return { addedCount, updatedCount: writtenCount - addedCount, closedCount: deletedCount };
}

function convertToPlace(locality: Locality): GazetteerPlace {
  const { onsId, name, areas, lat, lng } = locality;
  // A locality's English name and its Welsh or Gaelic name share one onsId.
  const id = `ons:${onsId}:${splitSearchWords(name).join("")}`;
  const label = buildLabel(name, locality);
  return { id, name, label, areas, alternateNames: [], population: null, lat, lng };
}
