import { i18n } from "@/i18n/i18n";

/** Both ends of a distance are centroids, so "0.0 km" would overstate its precision. */
const MIN_DISTANCE_KM = 0.1;

/** "0.3 km", or "about 2 km" when the practice is located only by its postcode district. */
export function formatDistance(distanceKm: number, isApproximate: boolean): string {
  const t = i18n.getFixedT(null, "practices", "distance");
  if (!isApproximate) return t("exact", { km: Math.max(MIN_DISTANCE_KM, distanceKm).toFixed(1) });
  const km = Math.round(distanceKm);
  return km === 0 ? t("approximateZero") : t("approximate", { km });
}
