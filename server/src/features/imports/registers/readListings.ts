import type { RegisterEntry } from "../../../db/directoryTables.ts";
import { buildIdentity, type PracticeIdentity } from "../../practices/practiceIdentity.ts";
import { parsePostcode } from "../files/parseFields.ts";
import { readTable } from "../files/readTable.ts";
import type { ImportInput } from "../importer.ts";
import { cleanDisplayText, parseAddressLines, parseWebsiteUrl } from "../cleanFields.ts";
import { IN_A_PRISON, type RegisterFormat, type RegisterRow } from "./registerFormats.ts";
import { REGISTER_URL_BY_NATION } from "./registerUrls.ts";

/** One provider's row for a practice, cleaned. */
export interface Listing extends Omit<RegisterEntry, "practiceId" | "nation" | "isOpen"> {
  identity: PracticeIdentity;
}

const PRISON_NAME_PATTERN =
  /\b(HMP|HMI|(HM)?YOI|IRC|prison(?! (lane|road|street))|young offenders?|immigration removal|secure (hospital|training|children|unit))\b/i;
const PRISON_ADDRESS_PATTERN = /\b(HMP|HMYOI|H ?M Prison)\b/i;
const HEAD_OFFICE_PATTERN = /\b(headquarters|head office|trust offices|(trust|services)\W+HQ)\b/i;
const DEREGISTERED_PATTERN = /\bde[\s\p{Dash}]?registered\b/iu;

const PRACTICE_NAME_PATTERN = /dent[aiu]|dontic|smile|t(oo|ee)th|clinic|practice|surgery/i;
const ADDRESS_LINE_PATTERN =
  /^(\d|(units?|flat|office|suite)\b)|\b(floor|house|road|street|avenue|lane|(business|retail) park)$/i;

/** Reads the rows that describe a dentist open to the public, in file order. */
export async function readListings(
  format: RegisterFormat,
  { paths, log }: ImportInput,
): Promise<Listing[]> {
  const listings: Listing[] = [];
  for await (const { position, cells } of readTable(paths, format, log)) {
    const row = format.mapRow(cells);
    const skipReason = row.skipReason ?? getSkipReason(row);
    if (skipReason) {
      log.skipRow(skipReason);
      continue;
    }
    const postcode = parsePostcode(row.postcode);
    const { name, addressLines } = parseNameAndAddress(row);
    if (!postcode) {
      log.skipRow("invalid postcode", `${position}: "${row.postcode}"`);
    } else if (!name) {
      log.skipRow("no name", position);
    } else if (row.registerId !== undefined && !/^[\w-]{1,40}$/.test(row.registerId)) {
      log.skipRow("invalid id", `${position}: "${row.registerId}"`);
    } else {
      listings.push({
        registerIds: row.registerId ? [row.registerId] : [],
        name,
        alternateNames: [cleanDisplayText(row.alternateName ?? "")].filter(Boolean),
        addressLines,
        postcode,
        registerUrl: row.registerUrl ?? REGISTER_URL_BY_NATION[format.nation],
        websiteUrl: row.website ? parseWebsiteUrl(row.website) : null,
        identity: buildIdentity(name, addressLines),
      });
    }
  }
  return listings;
}

function getSkipReason({
  addressFields,
  name = addressFields[0] ?? "",
}: RegisterRow): string | undefined {
  if (DEREGISTERED_PATTERN.test(name)) return "de-registered";
  if (PRISON_NAME_PATTERN.test(name.replace(/(?<=\b\w)\. ?(?=\w\b)/g, ""))) return IN_A_PRISON;
  if (PRISON_ADDRESS_PATTERN.test(addressFields.join())) return IN_A_PRISON;
  return HEAD_OFFICE_PATTERN.test(name) ? "head office" : undefined;
}

function parseNameAndAddress(row: RegisterRow): Pick<Listing, "name" | "addressLines"> {
  const addressLines = parseAddressLines(row.addressFields);
  if (row.name !== undefined) return { name: cleanDisplayText(row.name), addressLines };

  const [firstLine = "", ...otherLines] = addressLines;
  if (PRACTICE_NAME_PATTERN.test(firstLine)) {
    return { name: firstLine.replace(/^T\/A /, ""), addressLines: otherLines };
  }
  const [firstField = "", ...otherFields] = row.addressFields.filter(Boolean);
  if (otherFields.length > 0 && !ADDRESS_LINE_PATTERN.test(firstLine)) {
    return { name: cleanDisplayText(firstField), addressLines: parseAddressLines(otherFields) };
  }
  const street = addressLines.find((line) => !/^(units?|flat|suite) \S+$|floor/i.test(line));
  return { name: firstLine && `Dental practice at ${street ?? firstLine}`, addressLines };
}
