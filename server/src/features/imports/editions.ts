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
  /** The approximate keyCount of a published edition, with which a first import is compared. */
  typicalKeyCount?: number;
  /** For a dataset too large for `keys` to hold it all. */
  hasAnyKey?: (keys: string[]) => Promise<boolean>;
}

/** Records `edition` as its dataset's latest, or throws if it is empty or truncated. */
export async function recordEdition(
  db: Database,
  input: ImportInput,
  edition: Edition,
): Promise<void> {
  const { dataset, keyCount, keys } = edition;
  assertUsableRows(input, keyCount);
  const comparison = input.allowsShrink ? undefined : await describeTruncation(db, edition);
  if (comparison) {
    throw new Error(
      `${input.paths.join(", ")} looks truncated: it has ${keyCount} records, and ${comparison}. ` +
        "If the file is complete, pass --allow-shrink",
    );
  }
  const lastKeys = keys.slice(-MIN_SUSPECT_LOSS);
  await upsertRows(db, "datasetEditions", ["dataset"], [{ dataset, keyCount, lastKeys }]);
}

/**
 * A file cut at a line boundary is well formed, so only a comparison reveals the cut: the file has
 * lost over a tenth of its size, or is smaller and lacks all of its predecessor's last keys.
 */
async function describeTruncation(
  db: Database,
  { dataset, keyCount, keys, typicalKeyCount = 0, hasAnyKey }: Edition,
): Promise<string | undefined> {
  const isFarBelow = (count: number): boolean => keyCount < count * (1 - MAX_LOSS_RATIO);
  const previous = await db
    .selectFrom("datasetEditions")
    .selectAll()
    .where("dataset", "=", dataset)
    .executeTakeFirst();
  if (!previous) {
    return isFarBelow(typicalKeyCount) ? `a full edition has about ${typicalKeyCount}` : undefined;
  }
  if (previous.keyCount - keyCount < MIN_SUSPECT_LOSS) return undefined;

  const hasPreviousEnd =
    (await hasAnyKey?.(previous.lastKeys)) ?? intersection(previous.lastKeys, keys).length > 0;
  const isTruncated = !hasPreviousEnd || isFarBelow(previous.keyCount);
  return isTruncated ? `the previous edition had ${previous.keyCount}` : undefined;
}

export function assertUsableRows({ paths, log }: ImportInput, usableRowCount: number): void {
  if (usableRowCount > 0) return;
  throw new Error([`${paths.join(", ")} has no usable rows`, ...log.formatSkipped()].join("\n"));
}
