import { buildPractice } from "@test/factories";
import { pressButton } from "@test/pressButton";
import { renderScreen } from "@test/render";
import { screen } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import { Platform } from "react-native";

import type { Practice } from "@/api/generated";

import { PracticeLinks } from "./PracticeLinks";

const ADDRESS = { addressLines: ["1 & 2 Heol Tŷ", "Cardiff"], postcode: "CF10 1AA" };
const ENCODED_ADDRESS = "1%20%26%202%20Heol%20T%C5%B7%2C%20Cardiff%2C%20CF10%201AA";

const openUrl = jest.spyOn(Linking, "openURL");

beforeEach(() => {
  openUrl.mockResolvedValue(true);
});

async function pressLink(name: string, overrides: Partial<Practice> = {}) {
  await renderScreen(<PracticeLinks practice={buildPractice(overrides)} />);
  await pressButton(name);
}

it("opens the platform's maps app with the encoded address", async () => {
  const expectedPrefix = Platform.OS === "ios" ? "https://maps.apple.com/?daddr=" : "geo:0,0?q=";

  await pressLink("Directions", ADDRESS);

  expect(openUrl.mock.calls).toEqual([[expectedPrefix + ENCODED_ADDRESS]]);
});

it("opens directions in the browser when there is no maps app", async () => {
  openUrl.mockRejectedValueOnce(new Error("No handler for the URL"));

  await pressLink("Directions", ADDRESS);

  expect(openUrl).toHaveBeenLastCalledWith(
    `https://www.google.com/maps/dir/?api=1&destination=${ENCODED_ADDRESS}`,
  );
});

it.each([
  ["england", "CQC register"],
  ["scotland", "NHS Scotland register"],
  ["wales", "HIW register"],
  ["northern_ireland", "HSC register"],
] as const)("opens the register of %s through %p", async (nation, label) => {
  await pressLink(label, { nation, registerUrl: `https://example.com/${nation}` });

  expect(openUrl).toHaveBeenCalledWith(`https://example.com/${nation}`);
});

it("opens the website", async () => {
  await pressLink("Website", { websiteUrl: "https://example.com/park" });

  expect(openUrl).toHaveBeenCalledWith("https://example.com/park");
});

it.each([
  ["Directions", /couldn't open a maps app/],
  ["CQC register", /couldn't open that link/],
  ["Website", /couldn't open that link/],
])("shows a message when %s cannot open", async (label, expectedMessage) => {
  openUrl.mockRejectedValue(new Error("No handler for the URL"));

  await pressLink(label, { websiteUrl: "https://example.com/park" });

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
});
