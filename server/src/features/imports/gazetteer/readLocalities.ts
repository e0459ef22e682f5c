import { range, uniq } from "es-toolkit";
import type { Coordinates } from "../../places/spatialIndex.ts";
import type { TableFormat } from "../files/findHeader.ts";
import { parseUkCoordinates } from "../files/parseFields.ts";
import { readTable } from "../files/readTable.ts";
import type { ImportLog } from "../importLog.ts";

export interface Locality extends Coordinates {
  onsId: string;
  name: string;
  nation: string;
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
    onsId: ["placeid"],
    name: listYearlyHeadings("place"),
    kind: ["descnm"],
    county: ["ctyltnm"],
    historicCounty: ["ctyhistnm"],
    district: listYearlyHeadings("lad"),
    nation: listYearlyHeadings("ctry"),
    lat: ["lat"],
    lng: ["long"],
  },
  optionalColumns: ["historicCounty" as const],
} satisfies TableFormat;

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
    if (cells.kind.toUpperCase() !== "LOC") {
      log.skip("not a locality");
    } else if (!coordinates || !cells.name || !cells.onsId) {
      log.skip("no id, name or coordinates", position);
    } else {
      const area = (/^england$/i.test(cells.nation) && cells.county) || cells.district;
      const labelArea = AREA_NAME_BY_ONS_NAME.get(area) ?? (area || cells.nation);
      localities.push({
        onsId: cells.onsId,
        // The index lists "Little Ashley" a second time as "Ashley, Little".
        name: cells.name.replace(/ \(.*/, "").replace(/^(.+), (.+)$/, "$2 $1"),
        nation: cells.nation,
        labelArea,
        areas: uniq([labelArea, cells.district, cells.historicCounty, cells.nation]),
        ...coordinates,
      });
    }
  }
  return localities;
}

/** Returns "Leeds, Kent", or "Bristol, England" for a place that its area is named after. */
export function buildLabel(name: string, area: Pick<Locality, "labelArea" | "nation">): string {
  const isAreaName = [name, `Greater ${name}`].includes(area.labelArea);
  return `${name}, ${isAreaName ? area.nation : area.labelArea}`;
}
