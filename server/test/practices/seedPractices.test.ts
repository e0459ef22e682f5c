import { expect, it } from "vitest";
import { seedPractices } from "../../dev/seedPractices.ts";
import { loadBundledGazetteer } from "../../src/features/places/loadBundledGazetteer.ts";
import { buildNorthernIrelandFile } from "../imports/fixtures.ts";
import { createFileImporter } from "../imports/importHarness.ts";
import { createTestDatabase } from "../support/testDatabase.ts";

const { db } = await createTestDatabase();
await loadBundledGazetteer(db);
await seedPractices(db);
const seeded = await db.selectFrom("practices").select(["nation", "bookingEmail"]).execute();
const importFiles = await createFileImporter(db);

it("seeds over 12,000 practices in four nations", () => {
  expect(seeded.length).toBeGreaterThan(12_000);
  expect(new Set(seeded.map((practice) => practice.nation)).size).toBe(4);
});

it("seeds emails only at example.com", () => {
  const domains = seeded.flatMap((practice) => practice.bookingEmail?.split("@")[1] ?? []);

  expect(new Set(domains)).toEqual(new Set(["example.com"]));
});

it("leaves only real practices open in a nation whose register is imported", async () => {
  await importFiles("northern-ireland", buildNorthernIrelandFile());

  const practices = await db
    .selectFrom("practices")
    .select("name")
    .where("nation", "=", "northern_ireland")
    .where("isOpen", "=", true)
    .execute();
  expect(practices).toEqual([{ name: "Dental practice at 5 Linen Street" }]);
});
