import { i18n } from "@/i18n/i18n";

/** "0.3 km", or "about 2 km" when the practice is located only by its postcode district. */
export function formatDistance(distanceKm: number, isApproximate: boolean): string {
  // Both ends are centroids, so a distance of zero would overstate the precision.
  return isApproximate
    ? i18n.t("practices:distance.approximate", { km: Math.max(1, Math.round(distanceKm)) })
    : i18n.t("practices:distance.exact", { km: Math.max(0.1, distanceKm).toFixed(1) });
}
