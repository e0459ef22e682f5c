import { uniq } from "es-toolkit";
import { describe, expect, it } from "vitest";
import { loadBundledGazetteer } from "../../src/features/places/loadBundledGazetteer.ts";
import type { Place } from "../../src/features/places/schemas.ts";
import { findPlace } from "../../src/features/places/service.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";

const server = await startTestServer();
await loadBundledGazetteer(server.db);
const user = await createTestUser(server);

async function searchPlaces(q: string): Promise<Place[]> {
  return (await user.api.get("/places").query({ q }).expect(200)).body;
}

async function searchLabels(query: string) {
  return (await searchPlaces(query)).map((place) => place.label);
}

const LEEDS = "Leeds, West Yorkshire";

describe("the first suggestion", () => {
  it.each([
    ["a prefix", "Leed", LEEDS],
    ["a prefix of several towns", "lough", "Loughborough, Leicestershire"],
    ["a whole name that starts a larger town's", "Chester", "Chester, Cheshire"],
    ["spaces and lower case", "  leeds ", LEEDS],
    ["an appended country", "Leeds, UK", LEEDS],
    ["other words", "Leeds city centre", LEEDS],
    ["St.", "st. albans", "St Albans, Hertfordshire"],
    ["Saint", "Bury Saint Edmunds", "Bury St Edmunds, Suffolk"],
    ["omitted hyphens", "stoke on trent", "Stoke-on-Trent, Staffordshire"],
    ["omitted spaces", "miltonkeynes", "Milton Keynes, Buckinghamshire"],
    ["an extra space", "South ampton", "Southampton, Hampshire"],
    ["an omitted apostrophe", "kings lynn", "King's Lynn, Norfolk"],
    ["a typographic apostrophe", "King’s Lynn", "King's Lynn, Norfolk"],
    ["a short name", "Hull", "Kingston upon Hull, East Riding of Yorkshire"],
    ["a Welsh name", "Caerdydd", "Cardiff, Wales"],
    ["a Gaelic name with accents", "Steòrnabhagh", "Stornoway, Western Isles"],
    ["a name that several towns have", "Newport", "Newport, Wales"],
    ["a name and county", "newport isle of wight", "Newport, Isle of Wight"],
    ["a name and part of a county", "Richmond, North Yorks", "Richmond, North Yorkshire"],
    ["a name and abbreviated county", "Sutton, Cambs", "Sutton, Cambridgeshire"],
    ["a name and nation", "Bangor Wales", "Bangor, Gwynedd"],
    ["a county", "Devon", "Plymouth, Devon"],
    ["part of a council area's name", "Shetland", "Lerwick, Shetland Islands"],
    ["a missing letter", "Manchster", "Manchester, England"],
    ["an extra letter", "Middlesborough", "Middlesbrough, North Yorkshire"],
    ["a wrong letter", "Liverpoel", "Liverpool, Merseyside"],
    ["transposed letters", "Edinbrugh", "Edinburgh, Scotland"],
    ["a misspelt prefix", "Birmni", "Birmingham, West Midlands"],
    ["a Northern Irish city", "Belfast", "Belfast, Northern Ireland"],
    ["a Northern Irish town", "Lurgan", "Lurgan, Northern Ireland"],
    ["a full postcode", "LS1 4AP", "LS1 4, Leeds"],
    ["a postcode without its space", "ls14ap", "LS1 4, Leeds"],
    ["a postcode in an address", "12 High Street, Leeds LS1 4AP", "LS1 4, Leeds"],
    ["a district that starts others", "M1", "M1, Manchester"],
    ["a district that has sub-districts", "EC1", "EC1, London"],
    ["a district that reads as a sector", "M11", "M11, Manchester"],
    ["the letter O for zero", "SW1A OAA", "SW1A 0, London"],
    ["zero for the letter O", "Y062", "YO62, Kirkbymoorside"],
    ["a Northern Irish district", "BT1", "BT1, Belfast"],
    ["a postcode whose sector is unknown", "BT1 5GS", "BT1, Belfast"],
  ])("is right for %s (%s)", async (_, query, expectedLabel) => {
    expect((await searchLabels(query))[0]).toBe(expectedLabel);
  });

  it.each([
    ["Leeds", 53.8, -1.55],
    ["SW1A 0AA", 51.5, -0.12],
    ["BT1", 54.6, -5.93],
  ])("for %s has its coordinates", async (query, lat, lng) => {
    const [place] = await searchPlaces(query);

    expect(place).toMatchObject({ lat: expect.closeTo(lat, 1), lng: expect.closeTo(lng, 1) });
  });
});

describe("the suggestions", () => {
  it("exclude the district SK12 for the sector SK1 2", async () => {
    expect(await searchLabels("SK1 2")).toEqual(["SK1 2, Stockport"]);
  });

  it("number 10 for a two-letter prefix", async () => {
    expect(await searchPlaces("st")).toHaveLength(10);
  });

  it.each(["%%", "L_eds", "..", "qqqqzz", "ZZ9 9ZZ", "\\'\"", "🦷🦷"])(
    "are empty for %s",
    async (query) => {
      expect(await searchPlaces(query)).toEqual([]);
    },
  );

  it.each(["Newport", "LS1", "LS1 4AP"])("for %s can each be found by placeId", async (query) => {
    const places = await searchPlaces(query);

    const foundPlaces = await Promise.all(
      places.map(({ placeId }) => findPlace(server.db, placeId)),
    );

    expect(foundPlaces).toEqual(places);
  });

  it.each(["L", " L ", "a".repeat(101), "Le\0eds"])("are refused with 400 for %j", async (q) => {
    await user.api.get("/places").query({ q }).expect(400);
  });
});

it("gives every bundled place a distinct label", async () => {
  const places = await server.db.selectFrom("places").select("label").execute();

  expect(uniq(places.map((place) => place.label))).toHaveLength(places.length);
});
