import { groupBy, uniqBy } from "es-toolkit";
import type { PostcodeCentroid } from "../../db/directoryTables.ts";
import { normalizeSearchText } from "../search/searchWords.ts";
import { getDistrict } from "./postcodeParts.ts";
import { computeDistanceKm, createSpatialIndex, type Coordinates } from "./spatialIndex.ts";

/** Sources disagree on a town's centre by up to this distance. */
const MAX_DUPLICATE_DISTANCE_KM = 5;

/** Removes each place that has the name of an earlier place nearby. */
export function removeDuplicatePlaces<Named extends Coordinates & { name: string }>(
  places: Named[],
): Named[] {
  const keptByName = new Map<string, Named[]>();
  return places.filter((place) => {
    const name = normalizeSearchText(place.name).replaceAll(" ", "");
    const kept = keptByName.get(name) ?? [];
    if (kept.some((other) => computeDistanceKm(place, other) <= MAX_DUPLICATE_DISTANCE_KM)) {
      return false;
    }
    keptByName.set(name, [...kept, place]);
    return true;
  });
}

/**
 * Appends the nearest postcode district to each label that several places share, as in
 * "Newtown, Hampshire (PO17)". Of the places that share the district too, the first is kept.
 */
export function labelNamesakes<Labelled extends Coordinates & { label: string }>(
  places: Labelled[],
  centroids: PostcodeCentroid[],
): Labelled[] {
  const centroidIndex = createSpatialIndex(centroids);
  const getLabelKey = (place: Labelled): string => normalizeSearchText(place.label);
  return Object.values(groupBy(places, getLabelKey)).flatMap((namesakes) => {
    if (namesakes.length === 1) return namesakes;
    const labelledPlaces = namesakes.map((place) => {
      const [centroid] = centroidIndex.findNearest(place, 1);
      if (!centroid) return place;
      return { ...place, label: `${place.label} (${getDistrict(centroid.code)})` };
    });
    return uniqBy(labelledPlaces, getLabelKey);
  });
}
