import fc from "fast-check";
import { describe, expect, it } from "vitest";
import type { PracticeRow } from "../../src/db/directoryTables.ts";
import { upsertRows } from "../../src/db/upsertRows.ts";
import { rankMatches } from "../../src/features/matches/rankMatches.ts";
import { prioritySchema, type Priority } from "../../src/features/matches/schemas.ts";
import type { Coordinates } from "../../src/features/places/spatialIndex.ts";
import { buildTestPractice } from "../support/practices.ts";
import { createTestDatabase } from "../support/testDatabase.ts";

const { db } = await createTestDatabase();

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const LEEDS = { lat: 53.8, lng: -1.55 };
const TREATMENT = "Implants";

type PracticeSeed = Partial<PracticeRow> & { distanceKm: number; bearing?: number };

function computeDestination(origin: Coordinates, distanceKm: number, bearing: number) {
  const { sin, cos, asin, atan2 } = Math;
  const angle = distanceKm / EARTH_RADIUS_KM;
  const [originLat, heading] = [origin.lat * RADIANS_PER_DEGREE, bearing * RADIANS_PER_DEGREE];
  const lat = asin(sin(originLat) * cos(angle) + cos(originLat) * sin(angle) * cos(heading));
  const lngOffset = atan2(
    sin(heading) * sin(angle) * cos(originLat),
    cos(angle) - sin(originLat) * sin(lat),
  );
  return { lat: lat / RADIANS_PER_DEGREE, lng: origin.lng + lngOffset / RADIANS_PER_DEGREE };
}

function computeHaversineKm(first: Coordinates, second: Coordinates) {
  const haversine = (degrees: number) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const scale =
    Math.cos(first.lat * RADIANS_PER_DEGREE) * Math.cos(second.lat * RADIANS_PER_DEGREE);
  const sum = haversine(second.lat - first.lat) + scale * haversine(second.lng - first.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(sum));
}

/** Replaces all practices with `seeds`, placed around `origin`, and ranks them. */
async function rankSeeds(seeds: PracticeSeed[], priority: Priority = "distance", origin = LEEDS) {
  const practices = seeds.map(({ distanceKm, bearing = 0, ...fields }, index) =>
    buildTestPractice({
      id: `p${index}`,
      ...computeDestination(origin, distanceKm, bearing),
      ...fields,
    }),
  );
  await db.deleteFrom("practices").execute();
  await upsertRows(db, "practices", ["id"], practices);
  const location = { ...origin, placeId: "origin", label: "Origin", confirmedAt: "" };
  const result = await rankMatches(db, { location, priority, treatment: TREATMENT }, "adults");
  return { ...result, practices, ids: result.matches.map((match) => match.practice.id) };
}

function rankByBruteForce(practices: PracticeRow[], priority: Priority, origin: Coordinates) {
  const candidates = practices
    .filter((practice) => practice.isOpen && !practice.isReferralOnly)
    .map((practice) => ({
      id: practice.id,
      distanceKm: computeHaversineKm(origin, practice),
      score: {
        distance: 0,
        nhs: [false, null, true].indexOf(practice.nhsAcceptingAdults),
        rating: practice.googleRating ?? 0,
        treatment: Number(practice.treatments.includes(TREATMENT)),
      }[priority],
    }));
  const radiusKm = candidates.filter(({ distanceKm }) => distanceKm <= 25).length < 5 ? 50 : 25;
  const matches = candidates
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort(
      (first, second) =>
        Math.round(first.distanceKm) - Math.round(second.distanceKm) ||
        second.score - first.score ||
        first.distanceKm - second.distanceKm ||
        (first.id < second.id ? -1 : 1),
    );
  return { radiusKm, matches: matches.slice(0, 20) };
}

/** Places practices at random distances up to `maxKm`, many of them 1 m from a band's edge. */
function generateSeeds(maxKm: number) {
  const edgeMetres = fc
    .tuple(fc.integer({ min: 1, max: maxKm * 2 }), fc.constantFrom(-1, 1))
    .map(([halfKm, offset]) => halfKm * 500 + offset);
  const seed = fc
    .record({
      metres: fc.oneof(fc.nat(maxKm * 1000), edgeMetres),
      bearing: fc.nat(359),
      isOpen: fc.nat(9).map((value) => value !== 5),
      isReferralOnly: fc.nat(9).map((value) => value === 5),
      nhsAcceptingAdults: fc.constantFrom(true, false, null),
      googleRating: fc.constantFrom(null, 1, 4.5, 4.6, 5),
      treatments: fc.subarray([TREATMENT, "Whitening"]),
    })
    // Up to 36 cm, so that rounding error never decides between two different points.
    .map(({ metres, ...fields }) => ({
      ...fields,
      distanceKm: metres / 1e3 + (fields.bearing + 1) / 1e6,
    }));
  return fc.array(seed, { maxLength: 60, size: "max" });
}

it("equals a brute-force haversine ranking", async () => {
  const origins = fc.record({
    lat: fc.integer({ min: 500, max: 608 }).map((tenths) => tenths / 10),
    lng: fc.integer({ min: -80, max: 17 }).map((tenths) => tenths / 10),
  });
  const seedLists = fc.constantFrom(2, 10, 30, 60, 200).chain(generateSeeds);
  const priorities = fc.constantFrom(...prioritySchema.options);

  const property = fc.asyncProperty(
    seedLists,
    priorities,
    origins,
    async (seeds, priority, origin) => {
      const { practices, radiusKm, matches } = await rankSeeds(seeds, priority, origin);

      const expected = rankByBruteForce(practices, priority, origin);
      expect(radiusKm).toBe(expected.radiusKm);
      expect(matches).toMatchObject(
        expected.matches.map(({ id, distanceKm }, index) => ({
          rank: index + 1,
          distanceKm: expect.closeTo(distanceKm, 6),
          practice: { id },
        })),
      );
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 150 });
});

describe("a distance band", () => {
  it("lets priority reorder practices only within it", async () => {
    const seeds = [
      { distanceKm: 0.501, googleRating: 3 },
      { distanceKm: 1.499, googleRating: 4 },
      { distanceKm: 1.501, googleRating: 5 },
    ];

    expect((await rankSeeds(seeds, "rating")).ids).toEqual(["p1", "p0", "p2"]);
  });

  it("is sorted before the limit of 20 applies", async () => {
    const seeds = [{ distanceKm: 1.4, googleRating: 5 }, ...Array(25).fill({ distanceKm: 0.6 })];

    const { ids } = await rankSeeds(seeds, "rating");

    expect(ids).toHaveLength(20);
    expect(ids[0]).toBe("p0");
  });
});

describe("the radius", () => {
  it.each([
    ["stays 25 km for 5 practices within it", [1, 2, 3, 4, 24.999, 25.001], 25, 5],
    ["widens to 50 km for 4", [1, 2, 3, 4, 25.001, 49.999, 50.001], 50, 6],
    ["holds nothing on a remote island", [50.001, 120], 50, 0],
  ])("%s", async (_, distances, expectedRadiusKm, expectedCount) => {
    const { radiusKm, matches } = await rankSeeds(distances.map((distanceKm) => ({ distanceKm })));

    expect(radiusKm).toBe(expectedRadiusKm);
    expect(matches).toHaveLength(expectedCount);
  });
});
