import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import Papa from "papaparse";
import { z } from "zod";
import { nationSchema } from "../practices/schemas.ts";

export const TOWNS_FILE = new URL("../../../data/towns.csv", import.meta.url);
export const CENTROIDS_FILE = new URL("../../../data/postcodeCentroids.csv", import.meta.url);

const listSchema = z.string().transform((text) => text.split("|").filter(Boolean));

const townSchema = z.object({
  id: z.string(),
  name: z.string(),
  label: z.string(),
  population: z.coerce.number(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
  areas: listSchema,
  alternateNames: listSchema,
});

const centroidSchema = z.object({
  code: z.string(),
  town: z.string(),
  nation: nationSchema,
  postcodeCount: z.coerce.number(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
});

export type BundledTown = z.infer<typeof townSchema>;
export type BundledCentroid = z.infer<typeof centroidSchema>;

export async function readBundledTowns(): Promise<BundledTown[]> {
  return z.array(townSchema).parse(await readRows(TOWNS_FILE));
}

export async function readBundledCentroids(): Promise<BundledCentroid[]> {
  return z.array(centroidSchema).parse(await readRows(CENTROIDS_FILE));
}

export async function computeBundledChecksum(): Promise<string> {
  return createHash("sha256")
    .update(await readFile(TOWNS_FILE))
    .update(await readFile(CENTROIDS_FILE))
    .digest("hex");
}

async function readRows(file: URL): Promise<unknown[]> {
  return Papa.parse(await readFile(file, "utf8"), { header: true, skipEmptyLines: true }).data;
}
