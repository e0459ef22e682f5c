import type { Database } from "../../db/database.ts";
import type { MatchCriteria } from "./schemas.ts";

export async function saveMatchCriteria(
  db: Database,
  reportId: string,
  { location, priority, treatment }: MatchCriteria,
): Promise<void> {
  const values = {
    ...location,
    confirmedAt: new Date(location.confirmedAt),
    priority,
    treatment: treatment ?? null,
  };
  await db
    .insertInto("matchCriteria")
    .values({ reportId, ...values })
    .onConflict((conflict) => conflict.column("reportId").doUpdateSet(values))
    .execute();
}

export async function findMatchCriteria(
  db: Database,
  reportId: string,
): Promise<MatchCriteria | undefined> {
  const row = await db
    .selectFrom("matchCriteria")
    .select(["placeId", "label", "lat", "lng", "confirmedAt", "priority", "treatment"])
    .where("reportId", "=", reportId)
    .executeTakeFirst();
  if (!row) return undefined;
  const { confirmedAt, priority, treatment, ...place } = row;
  return {
    location: { ...place, confirmedAt: confirmedAt.toISOString() },
    priority,
    treatment: treatment ?? undefined,
  };
}
