import { intersection } from "es-toolkit";
import type { Database } from "../../db/database.ts";
import { upsertRows } from "../../db/upsertRows.ts";
import type { ImportInput } from "./importer.ts";

const MIN_SUSPECT_LOSS = 5;
const MAX_LOSS_RATIO = 0.1;

export interface Edition {
  dataset: string;
  keyCount: number;
  /** The edition's keys in file order, or at least its last five. */
  keys: string[];
  /** For a dataset too large for `keys` to hold it all. */
  hasAnyKey?: (keys: string[]) => Promise<boolean>;
}

/**
 * Records `edition` as its dataset's latest, or throws if it is empty or truncated. A file cut at a
 * line boundary is well formed, so only its predecessor reveals the cut: the file is smaller, and
 * either lacks all of the predecessor's last keys or has lost over a tenth of its size.
 */
export async function recordEdition(
  db: Database,
  input: ImportInput,
  { dataset, keyCount, keys, hasAnyKey }: Edition,
): Promise<void> {
  assertUsableRows(input, keyCount);
  const previous = await db
    .selectFrom("datasetEditions")
    .selectAll()
    .where("dataset", "=", dataset)
    .executeTakeFirst();
  if (previous && !input.allowsShrink && previous.keyCount - keyCount >= MIN_SUSPECT_LOSS) {
    const hasPreviousEnd =
      (await hasAnyKey?.(previous.lastKeys)) ?? intersection(previous.lastKeys, keys).length > 0;
    if (!hasPreviousEnd || keyCount < previous.keyCount * (1 - MAX_LOSS_RATIO)) {
      throw new Error(
        `${input.paths.join(", ")} looks truncated: it has ${keyCount} records, and the previous ` +
          `edition had ${previous.keyCount}. If the file is complete, pass --allow-shrink`,
      );
    }
  }
  const lastKeys = keys.slice(-MIN_SUSPECT_LOSS);
  await upsertRows(db, "datasetEditions", ["dataset"], [{ dataset, keyCount, lastKeys }]);
}

export function assertUsableRows({ paths, log }: ImportInput, usableRowCount: number): void {
  if (usableRowCount > 0) return;
  throw new Error([`${paths.join(", ")} has no usable rows`, ...log.formatSkipped()].join("\n"));
}
