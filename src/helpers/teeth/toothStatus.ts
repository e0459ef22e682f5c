import type { ToothEntry } from "@/api/generated";

/** In descending order of importance. */
const TOOTH_STATUSES = ["concern", "watch", "painArea", "nothingSpotted", "notAssessed"] as const;

export type ToothStatus = (typeof TOOTH_STATUSES)[number];

export interface ToothStatusCount {
  status: ToothStatus;
  count: number;
}

/** A tooth that no photo showed has a status of its own, whatever its `level`. */
export function getToothStatus({ level, isAssessed }: ToothEntry): ToothStatus {
  if (!isAssessed) return level === "none" ? "notAssessed" : "painArea";
  return level === "none" ? "nothingSpotted" : level;
}

export function filterTeethByStatus(toothMap: ToothEntry[], status: ToothStatus): ToothEntry[] {
  return toothMap.filter((tooth) => getToothStatus(tooth) === status);
}

/** Returns the statuses that occur in `toothMap`, most important first. */
export function countToothStatuses(toothMap: ToothEntry[]): ToothStatusCount[] {
  return TOOTH_STATUSES.map((status) => ({
    status,
    count: filterTeethByStatus(toothMap, status).length,
  })).filter(({ count }) => count > 0);
}

/** Returns the teeth on which a photo showed a mark, `concern` before `watch`. */
export function getFlaggedTeeth(toothMap: ToothEntry[]): ToothEntry[] {
  return [...filterTeethByStatus(toothMap, "concern"), ...filterTeethByStatus(toothMap, "watch")];
}
