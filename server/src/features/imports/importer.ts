import type { Database } from "../../db/database.ts";
import type { ImportLog } from "./importLog.ts";

export interface ImportInput {
  paths: string[];
  /** The date on which an undated source was published, as YYYY-MM-DD. */
  sourceDate?: string;
  /** The current UK date, as YYYY-MM-DD. */
  currentDate: string;
  /** Accepts an edition that recordEdition would reject as truncated. */
  allowsShrink: boolean;
  log: ImportLog;
}

export interface ImportCounts {
  addedCount: number;
  updatedCount: number;
  closedCount: number;
}

/** Runs inside one transaction, so throwing leaves the database unchanged. */
export type Importer = (db: Database, input: ImportInput) => Promise<ImportCounts>;
