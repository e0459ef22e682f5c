import { expect, it } from "vitest";
import { loadBundledGazetteer } from "../../src/features/places/loadBundledGazetteer.ts";
import { searchPlaces } from "../../src/features/places/service.ts";
import { createTestDatabase } from "../support/testDatabase.ts";
import { buildPlaceNamesFile } from "./fixtures.ts";
import { createFileImporter } from "./importHarness.ts";

const { db } = await createTestDatabase();
await loadBundledGazetteer(db);
const importFiles = await createFileImporter(db);

function importPlaces(...rows: Record<string, string>[]) {
  return importFiles("place-names", buildPlaceNamesFile(rows));
}

async function searchLabels(query: string) {
  return (await searchPlaces(db, query)).map((place) => place.label);
}

it("adds a village once, although it is split and listed inverted", async () => {
  await importPlaces(
    { placeid: "1", place23nm: "Little Thistlewick" },
    { placeid: "1", place23nm: "Little Thistlewick", lat: "54.21" },
    { placeid: "1", place23nm: "Thistlewick, Little" },
  );

  expect(await searchLabels("little thistle")).toEqual(["Little Thistlewick, North Yorkshire"]);
});

it("decodes accents as Windows-1252", async () => {
  await importPlaces({ place23nm: "Thistlewick Môr" });

  expect(await searchLabels("thistlewick mor")).toEqual(["Thistlewick Môr, North Yorkshire"]);
});

it("rejects a file that was saved again as UTF-8", async () => {
  const text = buildPlaceNamesFile([{ place23nm: "Thistlewick Môr" }]).toString("latin1");

  await expect(importFiles("place-names", text)).rejects.toThrow("is not Windows-1252 text");
});

it("adds a built-up area that is no locality, and no ward", async () => {
  await importPlaces({ descnm: "BUA" }, { place23nm: "Thistlewick East", descnm: "WD" });

  expect(await searchLabels("thistlewick")).toEqual(["Thistlewick, North Yorkshire"]);
});

it.each(["Cardiff", "Caerdydd"])("does not repeat a bundled town as %s", async (place23nm) => {
  const { addedCount } = await importPlaces({ place23nm, lat: "51.481", long: "-3.179" });

  expect(addedCount).toBe(0);
});

it("labels namesakes in one county with their postcode districts", async () => {
  await importPlaces({ lat: "53.96", long: "-2.02" }, { lat: "54.48", long: "-0.62" });

  expect(await searchLabels("thistlewick")).toEqual([
    "Thistlewick, North Yorkshire (BD23)",
    "Thistlewick, North Yorkshire (YO21)",
  ]);
});

it.each([
  ["Leeds", "Leeds", "Leeds, West Yorkshire"],
  ["Lough", "lough", "Loughborough, Leicestershire"],
  ["Manchsterton", "Manchster", "Manchester, England"],
])("ranks the village %s below the large town for %s", async (place23nm, query, expectedLabel) => {
  await importPlaces({ place23nm });

  const labels = await searchLabels(query);

  expect(labels[0]).toBe(expectedLabel);
  expect(labels).toContain(`${place23nm}, North Yorkshire`);
});

it("removes a village that the next edition lacks", async () => {
  await importPlaces({});

  await importPlaces({ place23nm: "Nettlewick" });

  expect(await searchLabels("thistlewick")).toEqual([]);
});
