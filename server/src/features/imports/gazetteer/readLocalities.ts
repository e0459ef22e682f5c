import { partition, range, uniq } from "es-toolkit";
import type { Coordinates } from "../../places/spatialIndex.ts";
import type { TableFormat } from "../files/findHeader.ts";
import { parseUkCoordinates } from "../files/parseFields.ts";
import { readTable } from "../files/readTable.ts";
import type { ImportLog } from "../importLog.ts";

export interface Locality extends Coordinates {
  localityId: string;
  name: string;
  isBuiltUpArea: boolean;
  nation: string;
  district: string;
  /** The ceremonial county in England, and the council area elsewhere. */
  labelArea: string;
  areas: string[];
}

/** Each edition names these columns after its year: place23nm, place24nm. */
function listYearlyHeadings(prefix: string): string[] {
  return [23, ...range(15, 50)].map((year) => `${prefix}${year}nm`);
}

const PLACE_NAMES_FORMAT = {
  description: "the ONS Index of Place Names",
  encoding: "windows-1252",
  columns: {
    localityId: ["placeid"],
    name: listYearlyHeadings("place"),
    kind: ["descnm"],
    county: ["ctyltnm"],
    historicCounty: ["ctyhistnm"],
    countyIn1991: ["cty91nm"],
    district: listYearlyHeadings("lad"),
    nation: listYearlyHeadings("ctry"),
    lat: ["lat"],
    lng: ["long"],
  },
  optionalColumns: ["historicCounty", "countyIn1991"] as const,
} satisfies TableFormat;

/** How an accented letter saved as UTF-8 reads in Windows-1252. */
const UTF8_ACCENT_PATTERN = /Ã[^ -~]/;

const AREA_NAME_BY_ONS_NAME = new Map([
  ["City and County of the City of L", "Greater London"],
  ["Durham", "County Durham"],
  ["Tyne & Wear", "Tyne and Wear"],
  ["Na h-Eileanan Siar", "Western Isles"],
  ["City of Edinburgh", "Edinburgh"],
  ["Glasgow City", "Glasgow"],
  ["Dundee City", "Dundee"],
  ["Aberdeen City", "Aberdeen"],
]);

/** Reads the towns, villages and neighbourhoods. One that spans a boundary has several rows. */
export async function readLocalities(paths: string[], log: ImportLog): Promise<Locality[]> {
  const localities: Locality[] = [];
  for await (const { position, cells } of readTable(paths, PLACE_NAMES_FORMAT, log)) {
    const coordinates = parseUkCoordinates(cells.lat, cells.lng);
    const kind = cells.kind.toUpperCase();
    // "Bluntisham and Colne" is two villages, each of which is a locality.
    const isBuiltUpArea = kind === "BUA" && !/,| and /.test(cells.name);
    if (kind !== "LOC" && !isBuiltUpArea) {
      log.skipRow("not a locality");
    } else if (!coordinates || !cells.name || !cells.localityId) {
      log.skipRow("no id, name or coordinates", position);
    } else {
      const area = (/^england$/i.test(cells.nation) && cells.county) || cells.district;
      const labelArea = AREA_NAME_BY_ONS_NAME.get(area) ?? (area || cells.nation);
      localities.push({
        localityId: cells.localityId,
        // The index lists "Little Ashley" a second time as "Ashley, Little".
        name: cells.name.replace(/ \(.*/, "").replace(/^(.+), (.+)$/, "$2 $1"),
        isBuiltUpArea,
        nation: cells.nation,
        district: cells.district,
        labelArea,
        areas: uniq([
          labelArea,
          cells.district,
          cells.historicCounty,
          cells.countyIn1991,
          cells.nation,
        ]),
        ...coordinates,
      });
    }
  }
  return removeMisencodedNames(localities, paths, log);
}

/** The published file has a few UTF-8 names. One in which most accents are UTF-8 was saved again. */
function removeMisencodedNames(
  localities: Locality[],
  paths: string[],
  log: ImportLog,
): Locality[] {
  const [misencoded, others] = partition(localities, ({ name }) => UTF8_ACCENT_PATTERN.test(name));
  if (misencoded.length > others.filter(({ name }) => /[^ -~]/.test(name)).length) {
    throw new Error(
      `${paths.join(", ")} is not Windows-1252 text: import it as the ONS publishes it`,
    );
  }
  for (const { name } of misencoded) log.skipRow("misencoded name", name);
  return others;
}

/** Returns "Leeds, Kent", or "Bristol, England" for a place that its area is named after. */
export function buildLabel(name: string, area: Pick<Locality, "labelArea" | "nation">): string {
  const isAreaName = [name, `Greater ${name}`].includes(area.labelArea);
  return `${name}, ${isAreaName ? area.nation : area.labelArea}`;
}
