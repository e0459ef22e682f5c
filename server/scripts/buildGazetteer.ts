import { writeFile } from "node:fs/promises";
import { Command } from "commander";
import { sortBy } from "es-toolkit";
import Papa from "papaparse";
import { runCommand } from "../src/cli/runCommand.ts";
import { readLocalities } from "../src/features/imports/gazetteer/readLocalities.ts";
import { ImportLog } from "../src/features/imports/importLog.ts";
import { CENTROIDS_FILE, TOWNS_FILE } from "../src/features/places/bundledGazetteer.ts";
import { labelNamesakes } from "../src/features/places/namesakes.ts";
import { buildCentroids } from "./gazetteer/buildCentroids.ts";
import { buildTowns } from "./gazetteer/buildTowns.ts";
import { readCities, readPostalPlaces } from "./gazetteer/readGeoNames.ts";

const paths = new Command("npm run build:gazetteer --")
  .description("Rebuilds data/towns.csv and data/postcodeCentroids.csv.")
  .requiredOption("--cities <file>", "GeoNames cities500.txt")
  .requiredOption("--admin-names <file>", "GeoNames admin1 and admin2 names, as CSV: code,name")
  .requiredOption("--postal-places <file>", "GeoNames postal file GB.txt")
  .requiredOption("--place-names <file>", "ONS Index of Place Names")
  .requiredOption("--postcodes <file>", "ONS Postcode Directory")
  .parse()
  .opts<Record<"cities" | "adminNames" | "postalPlaces" | "placeNames" | "postcodes", string>>();

await runCommand(async () => {
  const log = new ImportLog(console.error);
  const postalPlaces = await readPostalPlaces(paths.postalPlaces);
  const cities = await readCities(paths.cities, paths.adminNames);
  const towns = buildTowns(cities, await readLocalities([paths.placeNames], log), postalPlaces);
  const centroids = await buildCentroids(paths.postcodes, towns, postalPlaces, log);
  const townRows = sortBy(labelNamesakes(towns, centroids), ["label"]).map((town) => ({
    ...town,
    areas: town.areas.join("|"),
    alternateNames: town.alternateNames.join("|"),
  }));
  await writeFile(TOWNS_FILE, Papa.unparse(townRows, { newline: "\n" }) + "\n");
  await writeFile(CENTROIDS_FILE, Papa.unparse(centroids, { newline: "\n" }) + "\n");
  console.log(`Wrote ${townRows.length} towns and ${centroids.length} postcode centroids`);
});
