import { around, distance } from "geokdbush";
import KDBush from "kdbush";

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface SpatialIndex<Point> {
  /** Returns up to `limit` points within `maxDistanceKm` of `origin`, the nearest first. */
  findNearest(origin: Coordinates, limit: number, maxDistanceKm?: number): Point[];
}

export function createSpatialIndex<Point extends Coordinates>(
  points: Point[],
): SpatialIndex<Point> {
  const tree = new KDBush(points.length);
  for (const { lat, lng } of points) tree.add(lng, lat);
  tree.finish();
  return {
    findNearest: ({ lat, lng }, limit, maxDistanceKm) =>
      around(tree, lng, lat, limit, maxDistanceKm).flatMap((index) => points[index] ?? []),
  };
}

export function computeDistanceKm(origin: Coordinates, destination: Coordinates): number {
  return distance(origin.lng, origin.lat, destination.lng, destination.lat);
}
