import { text } from "node:stream/consumers";
import Papa from "papaparse";
import { readText } from "../../src/features/imports/files/readText.ts";
import type { Coordinates } from "../../src/features/places/spatialIndex.ts";

export interface City extends Coordinates {
  geonameId: string;
  name: string;
  alternateNames: string[];
  nation: string;
  council: string;
  population: number;
}

export interface PostalPlace extends Coordinates {
  district: string;
  name: string;
  county: string;
  /** False when GeoNames estimated the coordinates from other rows of the district. */
  isLocated: boolean;
}

/** Reads the UK rows of a GeoNames cities file. `adminNamesPath` is a CSV file of code and name. */
export async function readCities(citiesPath: string, adminNamesPath: string): Promise<City[]> {
  const adminRows = await readRows(adminNamesPath, ",");
  const adminNameByCode = new Map(adminRows.map(([code, name]) => [code, name]));
  return (await readRows(citiesPath, "\t")).flatMap((fields) => {
    const [geonameId = "", name = "", , alternateNames = "", lat, lng, , , country] = fields;
    const [admin1, admin2, , , population] = fields.slice(10);
    const nation = adminNameByCode.get(`${country}.${admin1}`);
    if (country !== "GB" || !nation) return [];
    return {
      geonameId,
      name,
      alternateNames: alternateNames.split(","),
      nation,
      council: adminNameByCode.get(`${country}.${admin1}.${admin2}`) ?? "",
      population: Number(population),
      lat: Number(lat),
      lng: Number(lng),
    };
  });
}

export async function readPostalPlaces(path: string): Promise<PostalPlace[]> {
  return (await readRows(path, "\t")).map((fields) => {
    const [, district = "", name = "", , , county = "", , , , lat, lng, accuracy] = fields;
    return {
      district,
      name,
      county,
      lat: Number(lat),
      lng: Number(lng),
      isLocated: accuracy === "4",
    };
  });
}

async function readRows(path: string, delimiter: "," | "\t"): Promise<string[][]> {
  // GeoNames' tab-separated files are unquoted, and fast mode reads a quote as text.
  const options = { delimiter, fastMode: delimiter === "\t", skipEmptyLines: true };
  return Papa.parse<string[]>(await text(readText(path, "utf-8")), options).data;
}
