import { expect, it } from "vitest";
import { createGeocoder } from "../../src/features/practices/geocoder.ts";
import { createTestDatabase } from "../support/testDatabase.ts";

const { db } = await createTestDatabase();
const DISTRICT = { lat: 54.15, lng: -6.25 };
const KILKEEL = { lat: 54.06, lng: -6 };
const town = { source: "bundled", label: "", searchAreas: "" } as const;
await db
  .insertInto("postcodeCentroids")
  .values({ code: "BT34", town: "Newry", ...DISTRICT })
  .execute();
await db
  .insertInto("places")
  .values([
    { ...town, id: "1", name: "Kilkeel", ...KILKEEL },
    { ...town, id: "3", name: "Newry", lat: 54.18, lng: -6.4 },
    { ...town, id: "2", name: "Hilltown", lat: 50.9, lng: -3.8 },
  ])
  .execute();

it.each([
  ["the addressed town, when it is far from the district's centroid", "Kilkeel", KILKEEL],
  ["the district, when the address has only the post town", "Newry", DISTRICT],
  ["the district, when the only town of that name is elsewhere", "Hilltown", DISTRICT],
])("approximates a location by %s", async (_, townName, expected) => {
  const address = { addressLines: ["1 Main Street", townName], postcode: "BT34 4AA" };

  const geocode = await createGeocoder(db, [address]);

  expect(geocode(address)).toEqual({
    ...expected,
    isApproximate: true,
    towns: [townName, "Newry"],
  });
});
