import type { Coordinates } from "../../places/spatialIndex.ts";
import type { TableFormat } from "../files/findHeader.ts";
import { parsePostcode, parseUkCoordinates } from "../files/parseFields.ts";
import { readTable } from "../files/readTable.ts";
import type { ImportLog } from "../importLog.ts";

export interface Postcode extends Coordinates {
  code: string;
}

const POSTCODES_FORMAT: TableFormat<"code" | "lat" | "lng" | "terminatedOn"> = {
  description: "the ONS Postcode Directory",
  columns: {
    code: ["pcds", "postcode"],
    lat: ["lat", "latitude"],
    lng: ["long", "longitude"],
    terminatedOn: ["doterm"],
  },
  optionalColumns: ["terminatedOn"],
};

/** Streams the postcodes that are in use and have coordinates. */
export async function* readPostcodes(paths: string[], log: ImportLog): AsyncGenerator<Postcode> {
  for await (const { position, cells } of readTable(paths, POSTCODES_FORMAT, log)) {
    const code = parsePostcode(cells.code);
    const coordinates = parseUkCoordinates(cells.lat, cells.lng);
    if (/\d/.test(cells.terminatedOn)) log.skipRow("terminated postcode");
    else if (!code) log.skipRow("invalid postcode", position);
    else if (!coordinates) log.skipRow("no coordinates in the UK", position);
    else yield { code, lat: coordinates.lat, lng: coordinates.lng };
  }
}
