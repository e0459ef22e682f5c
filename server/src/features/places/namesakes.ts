import { groupBy, uniqBy } from "es-toolkit";
import type { PostcodeCentroid } from "../../db/directoryTables.ts";
import { normalizeSearchText, splitSearchWords } from "../search/searchWords.ts";
import { getDistrict } from "./postcodeParts.ts";
import { computeDistanceKm, createSpatialIndex, type Coordinates } from "./spatialIndex.ts";

/** Sources disagree on a town's centre by up to this distance. */
const MAX_DUPLICATE_DISTANCE_KM = 5;

type NamedPoint = Coordinates & { name: string; alternateNames: string[] };

/** Removes each of `candidates` that has a name of a nearby known place or earlier candidate. */
export function removeDuplicatePlaces<Candidate extends NamedPoint>(
  candidates: Candidate[],
  knownPlaces: NamedPoint[],
  maxDistanceKm = MAX_DUPLICATE_DISTANCE_KM,
): Candidate[] {
  const pointsByKey = new Map<string, Coordinates[]>();
  const getKey = (name: string): string => splitSearchWords(name).join("");
  function addPlace(place: NamedPoint): void {
    for (const key of [place.name, ...place.alternateNames].map(getKey)) {
      pointsByKey.set(key, [...(pointsByKey.get(key) ?? []), place]);
    }
  }

  knownPlaces.forEach(addPlace);
  return candidates.filter((candidate) => {
    const namesakes = pointsByKey.get(getKey(candidate.name)) ?? [];
    const isNew = namesakes.every((point) => computeDistanceKm(candidate, point) > maxDistanceKm);
    if (isNew) addPlace(candidate);
    return isNew;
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
