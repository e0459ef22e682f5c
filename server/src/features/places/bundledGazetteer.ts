import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { parse } from "csv-parse/sync";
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
  return z.array(townSchema).parse(parse(await readFile(TOWNS_FILE), { columns: true }));
}

export async function readBundledCentroids(): Promise<BundledCentroid[]> {
  return z.array(centroidSchema).parse(parse(await readFile(CENTROIDS_FILE), { columns: true }));
}

export async function computeBundledChecksum(): Promise<string> {
  return createHash("sha256")
    .update(await readFile(TOWNS_FILE))
    .update(await readFile(CENTROIDS_FILE))
    .digest("hex");
}
