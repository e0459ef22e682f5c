import { describe, expect, it } from "vitest";
import { searchPlaces } from "../../src/features/places/service.ts";
import { buildCqcFile, buildPostcodesFile } from "./fixtures.ts";
import { createImportHarness } from "./importHarness.ts";

const { db, importFiles, listOpenPractices } = await createImportHarness();

describe("postcodes", () => {
  it.each([
    ["the publisher's columns", buildPostcodesFile()],
    ["plain column names", "postcode,latitude,longitude,country\nLS1 4AP,53.7955,-1.5557,E\n"],
    ["decimal commas", "postcode;latitude;longitude\nls14ap;53,7955;-1,5557\n"],
    ["a repeated row", buildPostcodesFile([{}, {}])],
  ])("makes a full postcode searchable from a file with %s", async (_, file) => {
    await importFiles("postcodes", file);

    expect(await searchPlaces(db, "ls1 4ap")).toEqual([
      { placeId: "postcode:LS1 4AP", label: "LS1 4AP, Leeds", lat: 53.7955, lng: -1.5557 },
    ]);
  });

  it.each([
    [{ doterm: "199606" }, "terminated postcode"],
    [{ lat: "99.999999", long: "0.000000" }, "no coordinates in the UK"],
    [{ long: "" }, "no coordinates in the UK"],
  ])("skips a row with %j, which leaves its sector", async (row, reason) => {
    const file = buildPostcodesFile([row, { pcds: "LS1 4BB" }]);

    const { summary } = await importFiles("postcodes", file);

    expect(summary).toContain(`Skipped 1: ${reason}`);
    expect(await searchPlaces(db, "LS1 4AP")).toMatchObject([{ label: "LS1 4, Leeds" }]);
  });

  it("applies the differences of a new edition", async () => {
    await importFiles(
      "postcodes",
      buildPostcodesFile([{}, { pcds: "LS1 4BB" }, { pcds: "LS1 4DD" }]),
    );

    const rows = [{}, { pcds: "LS1 4BB", lat: "53.8" }, { pcds: "LS1 4EE" }];
    const result = await importFiles("postcodes", buildPostcodesFile(rows));

    expect(result).toMatchObject({ addedCount: 1, updatedCount: 1, closedCount: 1 });
  });

  it("rejects an edition that is cut at a line boundary", async () => {
    const rows = Array.from({ length: 90 }, (_, index) => ({ pcds: `LS${index + 1} 4AP` }));
    await importFiles("postcodes", buildPostcodesFile(rows));

    await expect(importFiles("postcodes", buildPostcodesFile(rows.slice(0, 85)))).rejects.toThrow(
      "looks truncated",
    );
  });
});

describe("a practice's location", () => {
  it.each([
    ["postcode", "LS1 4AP", { lat: 53.7955, isLocationApproximate: false }],
    ["sector", "LS1 4ZZ", { lat: 53.795, isLocationApproximate: false }],
    ["district", "LS1 9ZZ", { lat: 53.798, isLocationApproximate: true }],
  ])("is that of its %s when nothing finer is known", async (_, Postcode, expected) => {
    await importFiles("cqc", buildCqcFile([{ Postcode }]));

    await importFiles("postcodes", buildPostcodesFile());

    expect(await listOpenPractices()).toMatchObject([expected]);
  });
});
