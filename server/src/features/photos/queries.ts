import type { Database } from "../../db/database.ts";
import type { PhotoRow } from "../../db/reportTables.ts";

export function listStoredPhotos(db: Database, reportId: string): Promise<PhotoRow[]> {
  return db
    .selectFrom("photos")
    .selectAll()
    .where("reportId", "=", reportId)
    .where("isStored", "=", true)
    .orderBy("slot")
    .execute();
}
