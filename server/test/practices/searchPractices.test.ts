import { describe, expect, it } from "vitest";
import type { Practice } from "../../src/features/practices/schemas.ts";
import { createTestPractice } from "../support/practices.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";

const server = await startTestServer();
const user = await createTestUser(server);

const CHAIN = "Brightwell Dental";
const YORK = { addressLines: ["3 Mill Row", "Acomb", "York"], town: "York", postcode: "YO24 4AB" };
const HULL = { addressLines: ["9 York Road", "Hull"], town: "Hull", postcode: "HU1 1AA" };
const PRACTICES = [
  ...Array.from({ length: 90 }, () => ({ name: CHAIN })),
  { id: "hull", name: CHAIN, ...HULL },
  { id: "york", name: CHAIN, ...YORK },
  { id: "partners", name: "Harper & Shah Dental Care Ltd" },
  { id: "saint", name: "St. Anne's Surgery" },
  { id: "welsh", name: "Deintyddfa Tŷ Gwyn" },
  { id: "initials", name: "J.M. Reid Orthodontics" },
  { id: "percent", name: "100% Smiles" },
  { id: "old-willow", name: "Old Willow Clinic" },
  { id: "willowbank", name: "Willowbank Clinic" },
  { id: "willow", name: "The Willow" },
  { id: "road", name: "Quarry Road Dental" },
  { id: "abbey", name: "Abbey Dental" },
  { id: "abbey-parade", name: "Your Dentist, Abbey Parade" },
  { id: "referral", name: "Cedar Referrals", isReferralOnly: true },
  { id: "closed", name: "Juniper Dental", isOpen: false },
];
for (const practice of PRACTICES) await createTestPractice(server.db, practice);

async function searchIds(name: string) {
  const { body } = await user.api.get("/practices").query({ name }).expect(200);
  return body.map((practice: Practice) => practice.id);
}

describe("GET /practices", () => {
  it.each([
    ["letter case", "HARPER & SHAH", "partners"],
    ['"and" for "&"', "harper and shah", "partners"],
    ["an incomplete word", "harper sh", "partners"],
    ["a later word", "shah", "partners"],
    ["other generic words", "harper shah dentists", "partners"],
    ["omitted punctuation", "st annes", "saint"],
    ['"Saint" for "St."', "Saint Anne’s", "saint"],
    ['"Rd" for "Road"', "quarry rd dental", "road"],
    ["a specialist for the specialty", "reid orthodontist", "initials"],
    ['"practise" for another generic word', "harper shah practise", "partners"],
    ["omitted accents", "ty gwyn", "welsh"],
    ["joined initials", "JM Reid", "initials"],
    ["a percent sign", "100%", "percent"],
    ["a missing letter", "harpr shah", "partners"],
    ["an extra letter", "harperr", "partners"],
    ["a wrong letter", "harper shah dentel care", "partners"],
    ["transposed letters", "ahrper", "partners"],
    ['a misspelt "and"', "harper adn shah", "partners"],
    ["a postcode", "brightwell YO24 4AB", "york"],
    ["a postcode without its space", "brightwell yo244ab", "york"],
    ["a district", "brightwell dental, yo24", "york"],
    ["a neighbourhood", "brightwell acomb", "york"],
    ["a town", "brightwell dental hull", "hull"],
    ['"in" and a town', "brightwell in hull", "hull"],
    ["a misspelt name and a town", "brigtwell hull", "hull"],
    ["an extra space and a town", "bright well hull", "hull"],
  ])("finds the practice from a query with %s", async (_, query, expectedId) => {
    expect(await searchIds(query)).toEqual([expectedId]);
  });

  it("ranks the whole name, then names that start with the query, then the others", async () => {
    expect(await searchIds("willow")).toEqual(["willow", "willowbank", "old-willow"]);
  });

  it("ranks the branch in a town above the one on a street named after it", async () => {
    expect(await searchIds("brightwell york")).toEqual(["york", "hull"]);
  });

  it("omits a generic word when the only full match starts with another word", async () => {
    expect(await searchIds("abbey dentist")).toEqual(["abbey-parade", "abbey"]);
  });

  it("returns at most 20 practices", async () => {
    expect(await searchIds("dental")).toHaveLength(20);
  });

  it("finds a referral-only service", async () => {
    expect(await searchIds("cedar")).toEqual(["referral"]);
  });

  it.each([
    ["a closed practice", "juniper"],
    ["a town alone", "leeds"],
    ["a postcode alone", "LS1 4AP"],
    ["two typing errors", "hrapr"],
    ["% as a wildcard", "%%%"],
    ["% after a prefix", "har%"],
    ["_ as a wildcard", "h_rper"],
    ["one letter padded with punctuation", "h.."],
    ["text search operators", "qq:* | !zz' \\"],
  ])("returns nothing for %s", async (_, query) => {
    expect(await searchIds(query)).toEqual([]);
  });

  it.each(["ab", " ab ", "a".repeat(101)])("returns 400 for the name %j", async (name) => {
    await user.api.get("/practices").query({ name }).expect(400);
  });
});
