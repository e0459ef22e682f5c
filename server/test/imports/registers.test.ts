import { describe, expect, it } from "vitest";
import {
  buildCqcFile,
  buildNorthernIrelandFile,
  buildScotlandFile,
  buildWalesFile,
} from "./fixtures.ts";
import { createImportHarness } from "./importHarness.ts";

const { importFiles, listOpenPractices } = await createImportHarness();

async function listOpenNames() {
  return (await listOpenPractices()).map((practice) => practice.name);
}

describe("cqc", () => {
  it("stores a dentist under its location id, with a link to its register page", async () => {
    await importFiles("cqc", buildCqcFile([{ "Service's website (if available)": "example.com" }]));

    expect(await listOpenPractices()).toMatchObject([
      {
        id: "1-101",
        nation: "england",
        name: "Park Dental",
        addressLines: ["12 Mill Row", "Leeds"],
        town: "Leeds",
        postcode: "LS1 4AP",
        registerUrl: "https://www.cqc.org.uk/location/1-101",
        websiteUrl: "https://example.com/",
      },
    ]);
  });

  it.each([
    [{ "Service types": "Doctors/GPs" }, "not a dentist"],
    [{ Name: "Dental Department, HMP Moorside" }, "prison or secure unit"],
    [{ Name: "H. M. P. Moorside" }, "prison or secure unit"],
    [{ "Service types": "Dentist|Prison healthcare" }, "prison or secure unit"],
    [{ Name: "Trust Headquarters" }, "head office"],
    [{ Postcode: "unknown" }, "invalid postcode"],
    [{ Name: "" }, "no name"],
    [{ Postcode: "ZZ1 1AA" }, "postcode district not in the gazetteer"],
  ])("skips a row with %j as %s", async (row, reason) => {
    const { summary } = await importFiles("cqc", buildCqcFile([{}, { Name: "Other", ...row }]));

    expect(summary).toContain(`Skipped 1: ${reason}`);
    expect(await listOpenNames()).toEqual(["Park Dental"]);
  });

  it.each([{ "Service types": "Hospital|Dentist" }, { Name: "Prison Lane Dental" }])(
    "keeps a row with %j",
    async (row) => {
      const { addedCount } = await importFiles("cqc", buildCqcFile([row]));

      expect(addedCount).toBe(1);
    },
  );

  it("stores no phone number from any field", async () => {
    const row = {
      Name: "Park Dental 0113 496 0001",
      Address: "12 Mill Row,Tel: 01134960002,Leeds",
    };

    await importFiles("cqc", buildCqcFile([row]));

    const [practice] = await listOpenPractices();
    expect(practice).toMatchObject({ name: "Park Dental", addressLines: ["12 Mill Row", "Leeds"] });
    expect(practice.searchTerms).not.toContain("496");
  });
});

describe("merging rows with one postcode", () => {
  it.each([
    ["one name", [{}, { Name: "The Park Dental Ltd", Address: "Mill House,Leeds" }]],
    ["similar names in one building", [{}, { Name: "Park Dental Practice - Leeds" }]],
  ])("merges %s", async (_, rows) => {
    await importFiles("cqc", buildCqcFile(rows));

    expect(await listOpenPractices()).toMatchObject([{ id: "1-101", name: "Park Dental" }]);
  });

  it.each([
    ["different names in one building", [{}, { Name: "Willow Dental" }]],
    ["a specialist in a practice's building", [{}, { Name: "Park Orthodontics" }]],
    [
      "similar names in two buildings",
      [{}, { Name: "Park Surgery", Address: "40 Mill Row,Leeds" }],
    ],
    [
      "a generic name in two buildings",
      [{ Name: "Dental Surgery" }, { Name: "Dental Surgery", Address: "40 Mill Row,Leeds" }],
    ],
  ])("does not merge %s", async (_, rows) => {
    await importFiles("cqc", buildCqcFile(rows));

    expect(await listOpenPractices()).toHaveLength(2);
  });
});

describe("the other nations", () => {
  it("takes a Scottish practice's name from the first line of its address", async () => {
    await importFiles("scotland", buildScotlandFile());

    expect(await listOpenPractices()).toMatchObject([
      {
        id: "phs-42",
        nation: "scotland",
        name: "Thistle Dental Care",
        addressLines: ["8 Rowan Street", "Glasgow"],
        postcode: "G1 1AA",
        registerUrl: expect.stringContaining("nhs.scot"),
      },
    ]);
  });

  it("keeps the comma in a partnership's name", async () => {
    await importFiles("scotland", buildScotlandFile([{ address1: "REID,FRASER & ASSOCIATES" }]));

    expect(await listOpenNames()).toEqual(["Reid, Fraser & Associates"]);
  });

  it("describes a Northern Irish practice that has no name by its address", async () => {
    await importFiles("northern-ireland", buildNorthernIrelandFile());

    expect(await listOpenPractices()).toMatchObject([
      {
        nation: "northern_ireland",
        name: "Dental practice at 5 Linen Street",
        addressLines: ["5 Linen Street", "Belfast"],
        registerUrl: expect.stringContaining("hscni.net"),
      },
    ]);
  });

  it("skips de-registered and non-dental Welsh services", async () => {
    const rows = [
      {},
      { "Service name": "Bay Dental (De-registered 01/05/2026)" },
      { "Service name": "Bay Surgery", "Type of establishment": "GP Surgeries" },
    ];

    await importFiles("wales", buildWalesFile(rows));

    expect(await listOpenPractices()).toMatchObject([
      { name: "Deintyddfa Tŷ Gwyn", registerUrl: expect.stringContaining("hiw.org.uk") },
    ]);
  });
});
