import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../db/database.ts";
import { NHS_COLUMNS, selectPractices, type AgeGroup } from "../practices/queries.ts";
import type { MatchCriteria, MatchList } from "./schemas.ts";

const SEARCH_RADIUS_KM = 25;
const WIDENED_RADIUS_KM = 50;
const MIN_MATCH_COUNT = 5;
const MAX_MATCH_COUNT = 20;

const IS_MATCHABLE = sql<boolean>`is_open AND NOT is_referral_only`;

/** Orders practices by distance rounded to 1 km, then priorityScore, exact distance and id. */
export async function rankMatches(
  db: Database,
  criteria: MatchCriteria,
  ageGroup: AgeGroup,
): Promise<MatchList> {
  const origin = sql`to_earth_point(${criteria.location.lat}, ${criteria.location.lng})`;
  const distanceKm = sql<number>`compute_distance_km(${origin}, earth_point)`;

  const nearest = await db
    .selectFrom("practices")
    .select(distanceKm.as("distanceKm"))
    .where(IS_MATCHABLE)
    .orderBy(sql`earth_point <-> ${origin}`)
    .limit(MAX_MATCH_COUNT)
    .execute();
  const nearbyCount = nearest.filter((row) => row.distanceKm <= SEARCH_RADIUS_KM).length;
  const radiusKm = nearbyCount < MIN_MATCH_COUNT ? WIDENED_RADIUS_KM : SEARCH_RADIUS_KM;
  // No practice beyond the band of the 20th nearest can rank in the first 20.
  const lastBandEdgeKm = Math.round(nearest.at(-1)?.distanceKm ?? 0) + 0.5;
  const maxDistanceKm = Math.min(radiusKm, lastBandEdgeKm);

  const rows = await selectPractices(db, ageGroup)
    .select(distanceKm.as("distanceKm"))
    .select(buildPriorityScore(criteria, ageGroup).as("priorityScore"))
    .where(IS_MATCHABLE)
    .where(sql<boolean>`earth_point <@ cube_enlarge(${origin}, ${maxDistanceKm}, 3)`)
    .where(distanceKm, "<=", maxDistanceKm)
    // round() would round a double precision half to even.
    .orderBy(sql`floor(${distanceKm} + 0.5)`)
    .orderBy("priorityScore", "desc")
    .orderBy("distanceKm")
    .orderBy(sql`id COLLATE "C"`)
    .limit(MAX_MATCH_COUNT)
    .execute();
  const matches = rows.map(({ distanceKm, priorityScore, ...practice }, index) => ({
    rank: index + 1,
    distanceKm,
    priorityScore,
    practice,
  }));
  return { ...criteria, radiusKm, matches };
}

/** Scores range from 0 to 1. */
function buildPriorityScore(criteria: MatchCriteria, ageGroup: AgeGroup): RawBuilder<number> {
  switch (criteria.priority) {
    case "nhs":
      return sql`coalesce(${sql.ref(NHS_COLUMNS[ageGroup].accepting)}::int::float, 0.5)`;
    case "rating":
      return sql`coalesce(google_rating / 5, 0)`;
    case "treatment":
      return sql`(${criteria.treatment} = ANY(treatments))::int`;
    case "distance":
      return sql`0`;
  }
}
