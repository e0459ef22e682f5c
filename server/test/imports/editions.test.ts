import { describe, expect, it } from "vitest";
import {
  buildAcceptanceFile,
  buildCqcFile,
  buildDentistsFile,
  buildOpeningTimesFile,
  buildOverridesFile,
  buildPostcodesFile,
  buildWalesFile,
  CQC_ID,
  listCqcRows,
} from "./fixtures.ts";
import { createImportHarness, CURRENT_DATE } from "./importHarness.ts";

const { db, importFiles, clearImports, listOpenPractices } = await createImportHarness();

describe("a new edition of a register", () => {
  it("changes nothing when it equals the previous one", async () => {
    await importFiles("cqc", buildCqcFile(listCqcRows(3)));

    const result = await importFiles("cqc", buildCqcFile(listCqcRows(3).reverse()));

    expect(result).toMatchObject({ addedCount: 0, updatedCount: 0, closedCount: 0 });
  });

  it("counts the added, updated and closed practices", async () => {
    const [unchanged, renamed, closed, added] = listCqcRows(4);
    await importFiles("cqc", buildCqcFile([unchanged, renamed, closed]));

    const rows = [unchanged, { ...renamed, Name: "Willow Dental" }, added];
    const { summary } = await importFiles("cqc", buildCqcFile(rows));

    expect(summary).toBe("Imported cqc: read 3 rows, added 1, updated 1, closed 1, skipped 0");
  });

  it("keeps the row of a practice that left", async () => {
    await importFiles("cqc", buildCqcFile(listCqcRows(2)));

    await importFiles("cqc", buildCqcFile(listCqcRows(1)));

    expect(
      await db.selectFrom("practices").select(["id", "isOpen"]).orderBy("id").execute(),
    ).toEqual([
      { id: "1-101", isOpen: true },
      { id: "1-102", isOpen: false },
    ]);
  });

  it("closes no practice of another nation", async () => {
    await importFiles("wales", buildWalesFile());

    await importFiles("cqc", buildCqcFile());

    expect(await listOpenPractices()).toHaveLength(2);
  });

  it("keeps the details from other sources", async () => {
    await importFiles("cqc", buildCqcFile());
    await importFiles("nhs-website", buildDentistsFile(), { sourceDate: CURRENT_DATE });
    await importFiles("practice-overrides", buildOverridesFile([{ google_rating: "4.6" }]));

    await importFiles("cqc", buildCqcFile([{ Address: "12 Mill Row,City Centre,Leeds" }]));

    expect(await listOpenPractices()).toMatchObject([
      { bookingEmail: "park@example.com", googleRating: 4.6 },
    ]);
  });
});

describe("a practice's id", () => {
  it.each([
    ["its first provider leaves", [{ [CQC_ID]: "1-102" }]],
    ["a provider with a lower id joins", [{}, {}, { [CQC_ID]: "1-100" }]],
    ["every provider changes", [{ [CQC_ID]: "1-500", Name: "Park Dental Limited" }]],
    ["it is renamed and moves", [{ Name: "Willow Dental", Postcode: "LS1 4BB" }]],
  ])("stays when %s", async (_, rows) => {
    await importFiles("cqc", buildCqcFile([{}, {}]));

    await importFiles("cqc", buildCqcFile(rows));

    expect(await listOpenPractices()).toMatchObject([{ id: "1-101" }]);
  });

  it("stays with the name when merged providers separate", async () => {
    await importFiles("cqc", buildCqcFile([{}, {}]));

    await importFiles("cqc", buildCqcFile([{ Name: "Willow Dental" }, {}]));

    expect(await listOpenPractices()).toMatchObject([
      { name: "Park Dental", id: "1-101" },
      { name: "Willow Dental", id: expect.stringMatching(/^cqc-/) },
    ]);
  });

  it("does not pass to another business at the same address", async () => {
    await importFiles("cqc", buildCqcFile());

    await importFiles("cqc", buildCqcFile([{ [CQC_ID]: "1-500", Name: "Willow Dental" }]));

    expect(await listOpenPractices()).toMatchObject([{ id: "1-500" }]);
  });

  it("depends only on the name and postcode in a register without ids", async () => {
    await importFiles("wales", buildWalesFile());
    const [{ id }] = await listOpenPractices();
    await clearImports();

    const rows = [{ "Service name": "Willow Dental" }, { "Address line 1": "3-5 Heol Fawr" }];
    await importFiles("wales", buildWalesFile(rows));

    expect((await listOpenPractices())[0].id).toBe(id);
  });
});

describe("a shorter edition", () => {
  const rows = listCqcRows(100);

  it.each([
    ["lacks the last rows", rows.slice(0, 95)],
    ["lost over a tenth of its rows", rows.slice(20)],
  ])("is rejected when it %s", async (_, shorterRows) => {
    await importFiles("cqc", buildCqcFile(rows));

    await expect(importFiles("cqc", buildCqcFile(shorterRows))).rejects.toThrow("looks truncated");

    expect(await listOpenPractices()).toHaveLength(100);
  });

  it("is accepted when a few practices closed", async () => {
    await importFiles("cqc", buildCqcFile(rows));

    const { closedCount } = await importFiles("cqc", buildCqcFile(rows.toSpliced(40, 8)));

    expect(closedCount).toBe(8);
  });

  it("is accepted with allowsShrink", async () => {
    await importFiles("cqc", buildCqcFile(rows));

    const result = await importFiles("cqc", buildCqcFile(rows.slice(0, 10)), {
      allowsShrink: true,
    });

    expect(result.closedCount).toBe(90);
  });
});

describe("the order of imports", () => {
  const files = [
    ["cqc", buildCqcFile()],
    ["nhs-website", buildDentistsFile()],
    ["nhs-website", buildOpeningTimesFile()],
    ["nhs-website", buildAcceptanceFile()],
    ["practice-overrides", buildOverridesFile([{ booking_email: "desk@example.com" }])],
    ["postcodes", buildPostcodesFile()],
  ] as const;
  const expected = {
    bookingEmail: "desk@example.com",
    hours: [{ day: 1, open: "09:00", close: "17:00" }],
    nhsAcceptingChildren: true,
    lat: 53.7955,
  };

  it.each([
    ["first", files],
    ["last", files.toReversed()],
  ])("does not matter when the register is %s", async (_, orderedFiles) => {
    for (const [format, file] of orderedFiles) {
      await importFiles(format, file, { sourceDate: CURRENT_DATE });
    }

    expect(await listOpenPractices()).toMatchObject([expected]);
  });

  it("does not matter when they run concurrently", async () => {
    await Promise.all(
      files.map(([format, file]) => importFiles(format, file, { sourceDate: CURRENT_DATE })),
    );

    expect(await listOpenPractices()).toMatchObject([expected]);
  });
});
