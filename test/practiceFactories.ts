import type { MatchList, Practice } from "@/api/generated";

/** The overrides for a practice that only a register lists. */
export const REGISTER_ONLY_FIELDS: Partial<Practice> = {
  hours: [],
  treatments: [],
  nhsAccepting: null,
  nhsConfirmedOn: null,
  googleRating: null,
  ratingCount: null,
  acceptsRequests: false,
};

/** Ranks `practices` in order, 0.3 km, 1.3 km and so on from Leeds. */
export function buildMatchList(
  practices: Practice[],
  overrides: Partial<MatchList> = {},
): MatchList {
  return {
    location: {
      placeId: "leeds",
      label: "Leeds, West Yorkshire",
      lat: 53.8,
      lng: -1.55,
      confirmedAt: "2026-12-07T12:00:00.000Z",
    },
    priority: "distance",
    radiusKm: 25,
    matches: practices.map((practice, index) => ({
      rank: index + 1,
      distanceKm: index + 0.3,
      priorityScore: 0,
      practice,
    })),
    ...overrides,
  };
}
